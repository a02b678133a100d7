import Big from 'big.js';
import fc from 'fast-check';
import { buildCharge, buildJob, buildMesh, buildPanels, buildSpline } from './builders';

function createDecimalArbitrary(maximum: number, fractionDigits: number) {
  return fc
    .nat(maximum * 10 ** fractionDigits)
    .map((digits) => new Big(digits).div(10 ** fractionDigits).toFixed());
}

const sideArbitrary = fc.integer({ min: 8, max: 1_000 }).map((eighthCount) => eighthCount * 3_175);
const rateArbitrary = createDecimalArbitrary(200, 4);
const percentArbitrary = createDecimalArbitrary(100, 3);

const MATERIALS = [
  buildMesh(),
  buildMesh({
    id: 'mesh-2',
    name: 'Pet mesh',
    unit: 'roll',
    unitCost: '389.99',
    upchargePercent: '35',
  }),
  buildSpline(),
];

const panelArbitrary = fc.record({
  shape: fc.constantFrom('rect', 'tri'),
  widthUm: sideArbitrary,
  heightUm: sideArbitrary,
  panelType: fc.constantFrom('bottom', 'wall', 'roof'),
  action: fc.constantFrom('keep', 'rescreen', 'respline'),
  meshMaterialId: fc.constantFrom('mesh-1', 'mesh-2', null),
  laborOverride: fc.option(rateArbitrary, { freq: 2 }),
});

const estimateArbitrary = fc.record({
  laborMode: fc.constantFrom('perPanel', 'perArea', 'hourly'),
  panelRate: rateArbitrary,
  panelTypeRates: rateArbitrary.map((roof) => ({ roof })),
  areaRate: rateArbitrary,
  areaRateUnit: fc.constantFrom('sqft', 'm2'),
  hourlyRate: rateArbitrary,
  hours: createDecimalArbitrary(40, 2),
  markupPercent: percentArbitrary,
  areMaterialsIncluded: fc.boolean(),
  jobMinimum: createDecimalArbitrary(500, 2),
  discountType: fc.constantFrom('percent', 'fixed'),
  discountValue: createDecimalArbitrary(100, 2),
  taxPercent: percentArbitrary,
  isLaborTaxable: fc.boolean(),
  depositPercent: percentArbitrary,
  wasteOverrides: fc.constantFrom({}, { 'mesh-1': '60' }),
});

const chargeArbitrary = fc.record({
  quantity: createDecimalArbitrary(9, 2),
  unitPrice: rateArbitrary,
  isTaxable: fc.boolean(),
});

export const pricedJobArbitrary = fc
  .record({
    panels: fc.array(panelArbitrary, { maxLength: 8 }).map(buildPanels),
    estimate: estimateArbitrary,
    charges: fc.array(chargeArbitrary.map(buildCharge), { maxLength: 1 }),
  })
  .map((overrides) => buildJob({ ...overrides, materials: MATERIALS }));
