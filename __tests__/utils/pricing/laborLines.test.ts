import type { Estimate } from '../../../src/utils/model/estimate';
import type { UnitSystem } from '../../../src/utils/model/fields';
import type { Panel } from '../../../src/utils/model/panel';
import { formatLineQuantity } from '../../../src/utils/pricing/formatLine';
import { priceJob } from '../../../src/utils/pricing/priceJob';
import { buildJob, buildMesh, buildPanels } from '../../support/builders';
import { buildCustomArea } from '../../support/buildSizedPanels';
import { US_LOCALE } from '../../support/locales';

function listLaborLines(
  panels: Partial<Panel>[],
  estimate: Partial<Estimate>,
  units: UnitSystem = 'imperial',
) {
  const job = buildJob({
    materials: [buildMesh({ upchargePercent: '20' })],
    panels: buildPanels(panels),
    project: { units },
    estimate,
  });
  return priceJob(job).lines.filter(({ kind }) => kind === 'labor');
}

describe('an area rate per sq ft in a metric project', () => {
  const [line] = listLaborLines(
    [buildCustomArea(1_000)],
    { laborMode: 'perArea', areaRate: '1.5' },
    'metric',
  );

  test('keeps its amount', () => {
    expect(line.amount).toBe('1500.00');
  });

  test('prints both units', () => {
    expect(formatLineQuantity(line, US_LOCALE)).toBe('1,000 sq ft (92.9 m²)');
  });
});

test('a per-panel rate is not used as an area rate', () => {
  expect(listLaborLines([{}], { laborMode: 'perArea', panelRate: '45' })).toEqual([]);
});

test.each<[string, string, Partial<Panel>]>([
  ['the base rate for a type without a rate', '45', { panelType: 'wall' }],
  ['the rate of its type', '90', { panelType: 'roof' }],
  ['its override before the rate of its type', '10', { panelType: 'roof', laborOverride: '10' }],
  ['nothing for an override of 0', '0', { laborOverride: '0' }],
])('a panel bills %s', (_description, unitPrice, panel) => {
  expect(
    listLaborLines([panel], { panelRate: '45', panelTypeRates: { roof: '90' } }),
  ).toMatchObject([{ unitPrice }]);
});

test.each<[string, string, Partial<Panel>, Partial<Estimate>]>([
  ['raises a panel rate', '60', {}, {}],
  ['raises an area rate', '2.4', {}, { laborMode: 'perArea', areaRate: '2' }],
  ['leaves an override', '40', { laborOverride: '40' }, {}],
  ['leaves a Respline panel', '50', { action: 'respline' }, {}],
  ['leaves hourly labor', '80', {}, { laborMode: 'hourly', hourlyRate: '80', hours: '2' }],
  ['does not apply when materials are billed', '50', {}, { areMaterialsIncluded: false }],
])('a mesh upcharge %s', (_description, unitPrice, panel, estimate) => {
  expect(
    listLaborLines([panel], { panelRate: '50', areMaterialsIncluded: true, ...estimate }),
  ).toMatchObject([{ unitPrice }]);
});
