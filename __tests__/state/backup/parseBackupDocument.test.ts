import { listDatasetPaths } from '../../../src/state/backup/datasetIntegrity';
import { parseBackupDocument } from '../../../src/state/backup/parseBackupDocument';
import type { Dataset } from '../../../src/utils/backup/Dataset';
import {
  buildBusiness,
  buildCharge,
  buildJob,
  buildPanel,
  buildPanels,
  buildProject,
  buildSection,
} from '../../support/builders';
import {
  buildAcceptance,
  buildFullDataset,
  buildPhoto,
  buildQuoteOption,
  buildQuoteVersion,
} from '../../support/datasetBuilders';

function serializeDocument(tables: Dataset, missingPaths = listDatasetPaths(tables)) {
  return JSON.stringify({
    format: 'cagetally-backup',
    schemaVersion: 1,
    createdAt: '2027-01-07T12:00:00.000Z',
    manifest: { files: [], missingPaths },
    tables,
  });
}

function buildOptions(count: number) {
  return Array.from({ length: count }, (_, index) => buildQuoteOption({ id: `option-${index}` }));
}

function buildFourOptionQuote() {
  const quote = buildQuoteVersion();
  const [option] = quote.snapshot.options;
  quote.snapshot.options = [option, option, option, option];
  return quote;
}

test.each<[string, Partial<Dataset>]>([
  ['projects.0.id', { estimates: [] }],
  [
    'estimates.1.projectId',
    { estimates: [buildJob().estimate, buildJob({ project: { id: 'unknown' } }).estimate] },
  ],
  ['sections.0.projectId', { sections: [buildSection({ projectId: 'unknown' })] }],
  ['sections.0.parentSectionId', { sections: [buildSection({ parentSectionId: 'unknown' })] }],
  ['panels.0.sectionId', { panels: [buildPanel({ sectionId: 'unknown' })] }],
  ['panels.0.meshMaterialId', { panels: [buildPanel({ meshMaterialId: 'unknown' })] }],
  ['panels.0.splineMaterialId', { panels: [buildPanel({ splineMaterialId: 'unknown' })] }],
  ['photos.0.panelId', { photos: [buildPhoto({ panelId: 'unknown' })] }],
  ['jobCharges.0.projectId', { jobCharges: [buildCharge({ projectId: 'unknown' })] }],
  ['quoteOptions.0.projectId', { quoteOptions: [buildQuoteOption({ projectId: 'unknown' })] }],
  [
    'quoteOptions.0.meshMaterialId',
    { quoteOptions: [buildQuoteOption({ meshMaterialId: 'unknown' })] },
  ],
  ['quoteVersions.0.projectId', { quoteVersions: [buildQuoteVersion({ projectId: 'unknown' })] }],
  [
    'acceptances.0.quoteVersionId',
    { acceptances: [buildAcceptance({ quoteVersionId: 'unknown' })] },
  ],
  ['acceptances.0.optionIndex', { acceptances: [buildAcceptance({ optionIndex: 1 })] }],
])('parseBackupDocument refuses a broken reference at %s', (location, overrides) => {
  const text = serializeDocument(buildFullDataset(overrides));

  expect(() => parseBackupDocument(text)).toThrow(`does not hold (${location})`);
});

test.each<[string, Partial<Dataset>, string]>([
  [
    'a roof whose parent is in another project',
    {
      projects: [buildProject(), buildProject({ id: 'project-2' })],
      sections: [
        buildSection(),
        buildSection({
          id: 'roof-1',
          projectId: 'project-2',
          kind: 'roof',
          parentSectionId: 'section-1',
        }),
      ],
    },
    'sections.1.parentSectionId',
  ],
  ['a duplicate id', { panels: [buildPanel(), buildPanel()] }, 'twice (panels: panel-1)'],
  [
    '2,001 panels in a project',
    { panels: buildPanels(Array(2001).fill({})) },
    'up to 2,000 panels, and “Alvarez”',
  ],
  ['4 options in a project', { quoteOptions: buildOptions(4) }, 'up to 3 options, and “Alvarez”'],
  ['4 options in a quote version', { quoteVersions: [buildFourOptionQuote()] }, 'up to 3 options'],
  [
    'an amount past the limit',
    { jobCharges: [buildCharge({ unitPrice: '100000000' })] },
    'unitPrice: must be at most 99999999',
  ],
  [
    'a file path outside its directory',
    { business: [buildBusiness({ logoPath: 'logo/../cagetally.png' })] },
    'not valid',
  ],
])('parseBackupDocument refuses %s', (_input, overrides, message) => {
  const text = serializeDocument(buildFullDataset(overrides));

  expect(() => parseBackupDocument(text)).toThrow(message);
});

test('parseBackupDocument refuses a referenced file that the manifest does not declare', () => {
  const text = serializeDocument(buildFullDataset(), []);

  expect(() => parseBackupDocument(text)).toThrow('missing from this backup (logo/logo-1.png)');
});

test('parseBackupDocument accepts a project at the panel and option limits', () => {
  const dataset = buildFullDataset({
    panels: buildPanels(Array(2000).fill({})),
    quoteOptions: buildOptions(3),
  });

  expect(parseBackupDocument(serializeDocument(dataset)).tables).toEqual(dataset);
});
