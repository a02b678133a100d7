import { RADIANS_PER_DEGREE, RIGHT_ANGLE_DEGREES } from '../layout/angles';
import type { PanelAttributes } from '../model/panel';
import { buildRectangle, buildSlopedRiser, repeatBay, stackPanels } from './panelShapes';
import type { SectionPlan } from './SectionPlan';

export type Surface = Pick<SectionPlan, 'pitchDegrees' | 'panels'>;

function sumRuns(runsUm: number[]): number {
  return runsUm.reduce((sum, runUm) => sum + runUm, 0);
}

/** A grid of rectangles. `runsUm` holds the horizontal size of each row. */
export function buildSlope(
  bayUm: number,
  bayCount: number,
  runsUm: number[],
  riseUm: number,
): Surface {
  const pitch = Math.atan2(riseUm, sumRuns(runsUm));
  const bay = runsUm.map((runUm) => buildRectangle('roof', bayUm, runUm / Math.cos(pitch)));
  return {
    pitchDegrees: pitch / RADIANS_PER_DEGREE,
    panels: repeatBay(stackPanels(bay), bayCount),
  };
}

/** The vertical triangle under a slope, ascending and descending from left to right. */
export function buildSlopeEnds(
  runsUm: number[],
  riseUm: number,
): Record<'ascending' | 'descending', PanelAttributes[]> {
  const gradient = riseUm / sumRuns(runsUm);
  const bays = runsUm.map((runUm, index) => {
    const lowUm = sumRuns(runsUm.slice(0, index)) * gradient;
    return { runUm, lowUm, highUm: lowUm + runUm * gradient };
  });
  return {
    ascending: bays.map((bay) => buildSlopedRiser(bay.runUm, bay.lowUm, bay.highUm)),
    descending: bays.map((bay) => buildSlopedRiser(bay.runUm, bay.highUm, bay.lowUm)).reverse(),
  };
}

export function createVerticalSurface(panels: PanelAttributes[]): Surface {
  return { pitchDegrees: RIGHT_ANGLE_DEGREES, panels };
}
