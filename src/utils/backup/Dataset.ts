import type { Acceptance } from '../model/acceptance';
import type { Business } from '../model/business';
import type { JobCharge, SavedCharge } from '../model/charge';
import type { Estimate } from '../model/estimate';
import type { Material } from '../model/material';
import type { Panel } from '../model/panel';
import type { Photo } from '../model/photo';
import type { Project } from '../model/project';
import type { QuoteOption } from '../model/quoteOption';
import type { QuoteVersion } from '../model/quoteVersion';
import type { Section } from '../model/section';

/** The rows of projects that a merge takes from one side only. */
export type ProjectRows = {
  projects: Project[];
  estimates: Estimate[];
  sections: Section[];
  panels: Panel[];
  photos: Photo[];
  jobCharges: JobCharge[];
  quoteOptions: QuoteOption[];
};

export type QuoteRows = { quoteVersions: QuoteVersion[]; acceptances: Acceptance[] };

/** Every row of a database or a backup, by table name. */
export type Dataset = ProjectRows &
  QuoteRows & { business: [Business]; materials: Material[]; savedCharges: SavedCharge[] };

export type TableName = keyof Dataset;
