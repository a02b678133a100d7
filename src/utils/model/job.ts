import type { Business } from './business';
import type { JobCharge } from './charge';
import type { Estimate } from './estimate';
import type { Material } from './material';
import type { Panel } from './panel';
import type { Project } from './project';
import type { QuoteOption } from './quoteOption';
import type { Section } from './section';

/** A project with everything that is needed to draw and price it. */
export type Job = {
  business: Business;
  /** Every material, including archived and sample ones. */
  materials: Material[];
  project: Project;
  /** Ordered by `sortOrder`, as are `charges` and `options`. */
  sections: Section[];
  /** Ordered by section, then by `sortOrder`. */
  panels: Panel[];
  estimate: Estimate;
  charges: JobCharge[];
  options: QuoteOption[];
};
