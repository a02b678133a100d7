import { z } from 'zod';
import { idSchema, nameSchema, sortOrderSchema } from './fields';

export const sectionSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: nameSchema,
  sortOrder: sortOrderSchema,
  kind: z.enum(['wall', 'roof']),
  /** A wall's turn from the previous wall: positive is an outside corner, null is automatic. */
  turnDegrees: z.number().min(-180).max(180).nullable(),
  /** The section whose top edge a roof attaches to. */
  parentSectionId: idSchema.nullable(),
  /** A roof's slope away from its parent's top edge: 0 is level and positive rises. */
  pitchDegrees: z.number().min(-90).max(90),
});

export type Section = z.infer<typeof sectionSchema>;

export const PLAIN_WALL_PLACEMENT = {
  kind: 'wall',
  turnDegrees: null,
  parentSectionId: null,
  pitchDegrees: 0,
} as const satisfies Partial<Section>;
