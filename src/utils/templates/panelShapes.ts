import { DEFAULT_PANEL_ATTRIBUTES, type PanelAttributes, type PanelType } from '../model/panel';

export function buildRectangle(
  panelType: PanelType,
  widthUm: number,
  heightUm: number,
): PanelAttributes {
  return {
    ...DEFAULT_PANEL_ATTRIBUTES,
    panelType,
    widthUm: Math.round(widthUm),
    heightUm: Math.round(heightUm),
  };
}

/** A level bottom, vertical sides and a sloped top. A side of 0 gives a right triangle. */
export function buildSlopedRiser(
  widthUm: number,
  leftHeightUm: number,
  rightHeightUm: number,
): PanelAttributes {
  const rectangle = buildRectangle('riser', widthUm, Math.max(leftHeightUm, rightHeightUm));
  if (leftHeightUm === 0) return { ...rectangle, shape: 'tri', alignment: 'right' };
  if (rightHeightUm === 0) return { ...rectangle, shape: 'tri', alignment: 'left' };
  return {
    ...rectangle,
    shape: 'trap',
    alignment: 'left',
    isRotated: true,
    widthUm: Math.round(leftHeightUm),
    topWidthUm: Math.round(rightHeightUm),
    heightUm: Math.round(widthUm),
  };
}

/** Makes one bay of `panels`, bottom first. */
export function stackPanels(panels: PanelAttributes[]): PanelAttributes[] {
  return panels.map((panel, index) => ({ ...panel, isStacked: index > 0 }));
}

export function repeatBay(bay: PanelAttributes[], bayCount: number): PanelAttributes[] {
  return Array.from({ length: bayCount }, () => bay).flat();
}

export function markEstimated(panel: PanelAttributes): PanelAttributes {
  return { ...panel, dimensionSource: 'estimated' };
}
