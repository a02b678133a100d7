import { z } from 'zod';
import {
  idSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  timestampSchema,
  unitSystemSchema,
} from './fields';

export const projectStatusSchema = z.enum(['draft', 'quoted', 'won', 'lost', 'done']);

export const projectSchema = z.object({
  id: idSchema,
  customerName: nameSchema,
  siteAddress: shortTextSchema,
  phone: shortTextSchema,
  email: shortTextSchema,
  enclosureType: z.enum(['poolCage', 'lanai', 'porch', 'patio', 'other']),
  units: unitSystemSchema,
  status: projectStatusSchema,
  isSample: z.boolean(),
  notes: longTextSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectStatus = Project['status'];
export type EnclosureType = Project['enclosureType'];

/** The fields of the project form. */
export type ProjectDetails = Omit<
  Project,
  'id' | 'status' | 'isSample' | 'createdAt' | 'updatedAt'
>;
