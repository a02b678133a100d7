import type { UnitSystem } from '../model/fields';
import type { Material } from '../model/material';
import {
  UM_PER_CENTIMETER,
  UM_PER_FOOT,
  UM_PER_INCH,
  UM_PER_METER,
  UNIT_SYSTEMS,
} from '../units/unitSizes';

/** The ids are fixed so that loading the sample again adds no second set of materials. */
export const SAMPLE_MESH_ID = 'sample-mesh';
const SAMPLE_PREMIUM_MESH_ID = 'sample-premium-mesh';
export const SAMPLE_SPLINE_ID = 'sample-spline';

const SAMPLE_STOCK = {
  imperial: {
    meshCost: '0.45',
    premiumMeshCost: '0.85',
    splineCost: '0.06',
    rollWidthUm: 96 * UM_PER_INCH,
    rollLengthUm: 100 * UM_PER_FOOT,
    spoolLengthUm: 1_000 * UM_PER_FOOT,
  },
  metric: {
    meshCost: '4.8',
    premiumMeshCost: '9.2',
    splineCost: '0.2',
    rollWidthUm: 240 * UM_PER_CENTIMETER,
    rollLengthUm: 30 * UM_PER_METER,
    spoolLengthUm: 300 * UM_PER_METER,
  },
};

export function buildSampleMaterials(unitSystem: UnitSystem): Material[] {
  const stock = SAMPLE_STOCK[unitSystem];
  const { areaUnit, lengthUnit } = UNIT_SYSTEMS[unitSystem];
  const mesh: Material = {
    id: SAMPLE_MESH_ID,
    kind: 'mesh',
    name: '18×14 charcoal',
    unit: areaUnit,
    unitCost: stock.meshCost,
    rollWidthsUm: [stock.rollWidthUm],
    rollLengthUm: stock.rollLengthUm,
    wastePercent: '10',
    upchargePercent: '0',
    isArchived: false,
    isSample: true,
  };
  const premiumMesh: Material = {
    ...mesh,
    id: SAMPLE_PREMIUM_MESH_ID,
    name: '20×20 no-see-um',
    unitCost: stock.premiumMeshCost,
    upchargePercent: '25',
  };
  const spline: Material = {
    ...mesh,
    id: SAMPLE_SPLINE_ID,
    kind: 'spline',
    name: 'Flat spline',
    unit: lengthUnit,
    unitCost: stock.splineCost,
    rollWidthsUm: [],
    rollLengthUm: stock.spoolLengthUm,
  };
  return [mesh, premiumMesh, spline];
}
