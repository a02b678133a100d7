import type { PanelAttributes } from '../model/panel';
import type { Section } from '../model/section';

/** A section and its panels before they have ids, labels and materials. */
export type SectionPlan = Pick<Section, 'name' | 'kind' | 'turnDegrees' | 'pitchDegrees'> & {
  /** The index of a roof's parent in the same list of plans. */
  parentIndex: number | null;
  panels: PanelAttributes[];
};
