import type { UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import type { PanelGeometry } from '../model/panel';
import { formatLength } from '../units/formatLength';

/** The horizontal size comes first, as the panel is drawn. */
export function formatPanelSize(
  panel: PanelGeometry,
  unitSystem: UnitSystem,
  locale: Locale,
): string {
  if (panel.shape === 'custom') return 'Custom shape';
  const width = formatLength(panel.widthUm ?? 0, unitSystem, locale);
  const height = formatLength(panel.heightUm ?? 0, unitSystem, locale);
  if (panel.shape === 'rect') return `${width} × ${height}`;
  if (panel.shape === 'tri') return `${width} × ${height} triangle`;

  const topWidth = formatLength(panel.topWidthUm ?? 0, unitSystem, locale);
  return panel.isRotated
    ? `${height} × ${width} / ${topWidth} trapezoid`
    : `${topWidth} / ${width} × ${height} trapezoid`;
}
