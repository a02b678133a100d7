import type { MergeSide } from '../../../src/utils/backup/listProjectConflicts';
import { mergeDatasets } from '../../../src/utils/backup/mergeDatasets';
import {
  buildBusiness,
  buildMesh,
  buildPanel,
  buildProject,
  buildSection,
  buildSpline,
} from '../../support/builders';
import { buildDataset, buildQuoteVersion } from '../../support/datasetBuilders';

const NO_CHOICES = new Map();
const EARLIER = '2027-01-04T15:00:00.000Z';
const LATER = '2027-01-05T15:00:00.000Z';
const EURO_BACKUP = buildDataset({ business: [buildBusiness({ name: 'Other', currency: 'EUR' })] });

function buildSide(side: MergeSide, updatedAt: string) {
  return buildDataset({
    projects: [buildProject({ updatedAt })],
    sections: [buildSection()],
    panels: [buildPanel({ id: `${side}-panel` })],
  });
}

test.each([
  { localTime: LATER, backupTime: EARLIER, choice: null, expectedId: 'local-panel' },
  { localTime: EARLIER, backupTime: LATER, choice: null, expectedId: 'backup-panel' },
  { localTime: EARLIER, backupTime: EARLIER, choice: null, expectedId: 'local-panel' },
  { localTime: LATER, backupTime: EARLIER, choice: 'backup', expectedId: 'backup-panel' },
  { localTime: EARLIER, backupTime: LATER, choice: 'local', expectedId: 'local-panel' },
] as const)(
  'mergeDatasets keeps only $expectedId for local $localTime, backup $backupTime and choice $choice',
  ({ localTime, backupTime, choice, expectedId }) => {
    const choices = choice ? new Map([['project-1', choice]]) : NO_CHOICES;

    const { panels } = mergeDatasets(
      buildSide('local', localTime),
      buildSide('backup', backupTime),
      choices,
    );

    expect(panels.map(({ id }) => id)).toEqual([expectedId]);
  },
);

test('mergeDatasets keeps the projects that only one side has', () => {
  const local = buildDataset({ projects: [buildProject({ id: 'local' })] });
  const backup = buildDataset({ projects: [buildProject({ id: 'backup' })] });

  const { projects } = mergeDatasets(local, backup, NO_CHOICES);

  expect(projects.map(({ id }) => id)).toEqual(['local', 'backup']);
});

test('mergeDatasets sets a project to won when the other side accepted its quote', () => {
  const projects = [buildProject({ status: 'quoted' })];
  const local = buildDataset({ projects, quoteVersions: [buildQuoteVersion()] });
  const backup = buildDataset({
    projects,
    quoteVersions: [buildQuoteVersion({ status: 'accepted' })],
  });

  expect(mergeDatasets(local, backup, NO_CHOICES).projects).toMatchObject([{ status: 'won' }]);
});

test('mergeDatasets adds missing materials and keeps local prices', () => {
  const local = buildDataset({ materials: [buildMesh({ unitCost: '0.6' })] });
  const backup = buildDataset({ materials: [buildMesh(), buildSpline()] });

  expect(mergeDatasets(local, backup, NO_CHOICES).materials).toMatchObject([
    { id: 'mesh-1', unitCost: '0.6' },
    { id: 'spline-1', unitCost: '0.06' },
  ]);
});

test('mergeDatasets adds missing saved charges and keeps local prices', () => {
  const charge = { id: 'door-kit', label: 'Door kit', unitPrice: '65', isTaxable: true };
  const local = buildDataset({ savedCharges: [{ ...charge, unitPrice: '70' }] });
  const backup = buildDataset({ savedCharges: [charge, { ...charge, id: 'screws' }] });

  expect(mergeDatasets(local, backup, NO_CHOICES).savedCharges).toMatchObject([
    { id: 'door-kit', unitPrice: '70' },
    { id: 'screws', unitPrice: '65' },
  ]);
});

test.each([
  { editedAt: null, expectedName: 'Backup' },
  { editedAt: EARLIER, expectedName: 'Local' },
])(
  'mergeDatasets keeps the $expectedName business when the local editedAt is $editedAt',
  ({ editedAt, expectedName }) => {
    const local = buildDataset({ business: [buildBusiness({ name: 'Local', editedAt })] });
    const backup = buildDataset({ business: [buildBusiness({ name: 'Backup', editedAt: LATER })] });

    expect(mergeDatasets(local, backup, NO_CHOICES).business[0].name).toBe(expectedName);
  },
);

test.each([
  ['projects', { projects: [buildProject()] }],
  ['materials', { materials: [buildMesh()] }],
])('mergeDatasets refuses another currency when the phone has %s', (_tableName, overrides) => {
  expect(() => mergeDatasets(buildDataset(overrides), EURO_BACKUP, NO_CHOICES)).toThrow(
    'This backup’s prices are in EUR and this phone’s are in USD, so they cannot be merged.',
  );
});

test('mergeDatasets adopts the backup’s currency on a phone without projects or materials', () => {
  expect(mergeDatasets(buildDataset(), EURO_BACKUP, NO_CHOICES).business).toMatchObject([
    { name: 'Gulf Coast Screens', currency: 'EUR' },
  ]);
});

test.each([
  ['without projects takes the tax rate of the backup', [], '7'],
  ['with projects keeps its tax rate of 0', [buildProject()], '0'],
])('an edited business on a phone %s', (_description, projects, expectedPercent) => {
  const backup = buildDataset({ business: [buildBusiness({ taxPercent: '7' })] });

  expect(mergeDatasets(buildDataset({ projects }), backup, NO_CHOICES).business[0].taxPercent).toBe(
    expectedPercent,
  );
});
