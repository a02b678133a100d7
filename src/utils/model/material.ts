import { z } from 'zod';
import { amountSchema, idSchema, markupPercentSchema, nameSchema, percentSchema } from './fields';
import { MAX_ROLL_SIZE_UM } from './limits';

export const materialUnitSchema = z.enum(['sqft', 'm2', 'roll', 'ft', 'm', 'spool']);
const materialKindSchema = z.enum(['mesh', 'spline']);
const rollSizeSchema = z.int().positive().max(MAX_ROLL_SIZE_UM);

export type MaterialUnit = z.infer<typeof materialUnitSchema>;
export type MaterialKind = z.infer<typeof materialKindSchema>;

export const MATERIAL_UNITS: Record<MaterialKind, MaterialUnit[]> = {
  mesh: ['sqft', 'm2', 'roll'],
  spline: ['ft', 'm', 'spool'],
};

/** True for the units that bill whole rolls or spools. */
export function isPackageUnit(unit: MaterialUnit): unit is 'roll' | 'spool' {
  return unit === 'roll' || unit === 'spool';
}

export const materialSchema = z
  .object({
    id: idSchema,
    kind: materialKindSchema,
    name: nameSchema,
    unit: materialUnitSchema,
    unitCost: amountSchema,
    /** The stocked widths of a mesh, ascending. Empty for a spline. */
    rollWidthsUm: z.array(rollSizeSchema),
    /** The length of a mesh roll or a spline spool. */
    rollLengthUm: rollSizeSchema.nullable(),
    wastePercent: percentSchema,
    /** Raises the installed price of this mesh when materials are included in the labor rate. */
    upchargePercent: markupPercentSchema,
    isArchived: z.boolean(),
    isSample: z.boolean(),
  })
  .refine((material) => MATERIAL_UNITS[material.kind].includes(material.unit), {
    path: ['unit'],
    message: 'unit does not apply to this kind',
  })
  .refine((material) => !isPackageUnit(material.unit) || material.rollLengthUm !== null, {
    path: ['rollLengthUm'],
    message: 'rollLengthUm is required when unit is roll or spool',
  })
  .refine((material) => material.unit !== 'roll' || material.rollWidthsUm.length === 1, {
    path: ['rollWidthsUm'],
    message: 'rollWidthsUm must hold exactly one width when unit is roll',
  });

export type Material = z.infer<typeof materialSchema>;
