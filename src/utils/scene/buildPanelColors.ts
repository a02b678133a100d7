import type { PanelPolygon } from '../layout/layOutEnclosure';
import { getPerpendicular, subtractVectors, type Vector3 } from '../layout/vector3';
import {
  getPanelState,
  PANEL_COLORS,
  type PanelState,
  type PanelView,
} from '../panelMap/panelColors';

type LinearColor = { red: number; green: number; blue: number; alpha: number };

/** The brightness of a surface that faces along each axis. The scene has no lights. */
const AXIS_BRIGHTNESS: Vector3 = { x: 0.82, y: 1.2, z: 1 };

/** three reads vertex colors as linear, and the palette is sRGB. */
function convertToLinear(hexColor: string, alpha: number): LinearColor {
  const readChannel = (startIndex: number): number => {
    const value = parseInt(hexColor.slice(startIndex, startIndex + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return { red: readChannel(1), green: readChannel(3), blue: readChannel(5), alpha };
}

const LINEAR_COLORS: Record<PanelState, LinearColor> = {
  intact: convertToLinear(PANEL_COLORS.intact.fill, 0.68),
  damaged: convertToLinear(PANEL_COLORS.damaged.fill, 0.94),
  replace: convertToLinear(PANEL_COLORS.replace.fill, 0.94),
};

function calculateBrightness([first, second, third]: Vector3[]): number {
  if (!first || !second || !third) return 1;
  const { x, y, z } = getPerpendicular(
    subtractVectors(second, first),
    subtractVectors(third, first),
  );
  return x * x * AXIS_BRIGHTNESS.x + y * y * AXIS_BRIGHTNESS.y + z * z * AXIS_BRIGHTNESS.z;
}

/** Linear RGBA for each vertex of `polygons`. */
export function buildPanelColors(polygons: readonly PanelPolygon[], view: PanelView): Float32Array {
  const channels: number[] = [];
  for (const { panel, vertices } of polygons) {
    const { red, green, blue, alpha } = LINEAR_COLORS[getPanelState(panel, view)];
    const brightness = calculateBrightness(vertices);
    for (let index = 0; index < vertices.length; index += 1) {
      channels.push(red * brightness, green * brightness, blue * brightness, alpha);
    }
  }
  return new Float32Array(channels);
}
