import type { z } from 'zod';
import { acceptanceSchema } from '../../utils/model/acceptance';
import { businessSchema } from '../../utils/model/business';
import { jobChargeSchema, savedChargeSchema } from '../../utils/model/charge';
import { estimateSchema } from '../../utils/model/estimate';
import { materialSchema } from '../../utils/model/material';
import { panelSchema } from '../../utils/model/panel';
import { photoSchema } from '../../utils/model/photo';
import { projectSchema } from '../../utils/model/project';
import { quoteOptionSchema } from '../../utils/model/quoteOption';
import { quoteVersionSchema } from '../../utils/model/quoteVersion';
import { sectionSchema } from '../../utils/model/section';

/** Maps an entity to its table. Each column has the name of its field. */
export type Table<Entity> = {
  name: string;
  schema: z.ZodType<Entity>;
  columns: string[];
  primaryKey: string;
  booleanColumns: string[];
  jsonColumns: string[];
  /** Columns that hold the relative path of a stored file. */
  fileColumns: string[];
};

type TableOptions<Column> = {
  primaryKey?: Column;
  booleanColumns?: Column[];
  jsonColumns?: Column[];
  fileColumns?: Column[];
};

function defineTable<Entity>(
  name: string,
  schema: z.ZodType<Entity> & { shape: object },
  options: TableOptions<keyof NoInfer<Entity> & string> = {},
): Table<Entity> {
  const defaults = { primaryKey: 'id', booleanColumns: [], jsonColumns: [], fileColumns: [] };
  return { name, schema, columns: Object.keys(schema.shape), ...defaults, ...options };
}

/** Every table, with each parent before the tables that reference it. */
export const tables = {
  business: defineTable('business', businessSchema, {
    booleanColumns: ['areMaterialsIncluded', 'isLaborTaxable'],
    jsonColumns: ['panelTypeRates'],
    fileColumns: ['logoPath'],
  }),
  materials: defineTable('materials', materialSchema, {
    booleanColumns: ['isArchived', 'isSample'],
    jsonColumns: ['rollWidthsUm'],
  }),
  savedCharges: defineTable('savedCharges', savedChargeSchema, { booleanColumns: ['isTaxable'] }),
  projects: defineTable('projects', projectSchema, { booleanColumns: ['isSample'] }),
  estimates: defineTable('estimates', estimateSchema, {
    primaryKey: 'projectId',
    booleanColumns: ['areMaterialsIncluded', 'isLaborTaxable'],
    jsonColumns: ['panelTypeRates', 'wasteOverrides'],
  }),
  sections: defineTable('sections', sectionSchema),
  panels: defineTable('panels', panelSchema, { booleanColumns: ['isStacked', 'isRotated'] }),
  photos: defineTable('photos', photoSchema, {
    booleanColumns: ['isIncludedInQuote'],
    fileColumns: ['filePath', 'thumbnailPath'],
  }),
  jobCharges: defineTable('jobCharges', jobChargeSchema, { booleanColumns: ['isTaxable'] }),
  quoteOptions: defineTable('quoteOptions', quoteOptionSchema),
  quoteVersions: defineTable('quoteVersions', quoteVersionSchema, {
    jsonColumns: ['snapshot'],
    fileColumns: ['pdfPath'],
  }),
  acceptances: defineTable('acceptances', acceptanceSchema, {
    jsonColumns: ['signatureStrokes'],
    fileColumns: ['pdfPath'],
  }),
};
