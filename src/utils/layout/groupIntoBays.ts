import type { Panel } from '../model/panel';

/** Bays run left to right and their panels bottom to top. The first panel always starts a bay. */
export function groupIntoBays(sectionPanels: readonly Panel[]): Panel[][] {
  const bays: Panel[][] = [];
  for (const panel of sectionPanels) {
    const currentBay = bays.at(-1);
    if (panel.isStacked && currentBay) {
      currentBay.push(panel);
    } else {
      bays.push([panel]);
    }
  }
  return bays;
}
