import { buildPanelOutline, type Point } from '../geometry/buildPanelOutline';
import type { Panel } from '../model/panel';
import type { Bounds } from './bounds';
import { groupIntoBays } from './groupIntoBays';

export type SectionCell = { panel: Panel; points: Point[]; bounds: Bounds };

/** In µm from the section's bottom left corner as seen from outside, with y up. */
export type SectionLayout = { widthUm: number; heightUm: number; cells: SectionCell[] };

/** A narrow triangle or trapezoid follows its alignment, so stacked slopes form one line. */
function getOffsetInBay(panel: Panel, spareWidthUm: number): number {
  const isAlignedHorizontally =
    panel.shape === 'tri' || (panel.shape === 'trap' && !panel.isRotated);
  if (isAlignedHorizontally && panel.alignment === 'left') return 0;
  if (isAlignedHorizontally && panel.alignment === 'right') return spareWidthUm;
  return spareWidthUm / 2;
}

export function layOutSection(sectionPanels: readonly Panel[]): SectionLayout {
  const layout: SectionLayout = { widthUm: 0, heightUm: 0, cells: [] };
  for (const bay of groupIntoBays(sectionPanels)) {
    const outlines = bay.map((panel) => ({ panel, ...buildPanelOutline(panel) }));
    const bayWidthUm = Math.max(...outlines.map((outline) => outline.widthUm));
    let bayHeightUm = 0;
    for (const { panel, points, widthUm, heightUm } of outlines) {
      const x = layout.widthUm + getOffsetInBay(panel, bayWidthUm - widthUm);
      const y = bayHeightUm;
      layout.cells.push({
        panel,
        points: points.map((point) => ({ x: x + point.x, y: y + point.y })),
        bounds: { x, y, width: widthUm, height: heightUm },
      });
      bayHeightUm += heightUm;
    }
    layout.widthUm += bayWidthUm;
    layout.heightUm = Math.max(layout.heightUm, bayHeightUm);
  }
  return layout;
}
