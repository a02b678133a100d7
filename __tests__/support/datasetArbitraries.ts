import fc from 'fast-check';
import type { RestoreStrategy } from '../../src/state/backup/restoreBackup';
import type { Dataset } from '../../src/utils/backup/Dataset';
import { createPhone } from './backups';
import {
  buildBusiness,
  buildCharge,
  buildMesh,
  buildPanel,
  buildProject,
  buildSection,
  buildSpline,
} from './builders';
import {
  buildAcceptance,
  buildDataset,
  buildPhoto,
  buildQuoteOption,
  buildQuoteVersion,
} from './datasetBuilders';

// Ids come from small sets, so two generated phones share projects, quotes and file paths.
const PROJECT_IDS = ['project-1', 'project-2'];

const textArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 });
const timestampArbitrary = fc.constantFrom('2027-01-04T15:00:00.000Z', '2027-01-05T15:00:00.000Z');
const amountArbitrary = fc.nat({ max: 9_999_999 }).map((value) => String(value / 100));

/** Generates one value for each id in a random subset of `ids`. */
function generateSubset<Value>(ids: string[], generateValue: (id: string) => fc.Arbitrary<Value>) {
  return fc
    .tuple(...ids.map((id) => fc.option(generateValue(id), { freq: 4 })))
    .map((values) => values.filter((value) => value !== null));
}

function generateQuote(projectId: string, id: string) {
  return fc.record({
    version: fc.constantFrom('draft', 'sent', 'accepted', 'declined').map((status) =>
      buildQuoteVersion({
        id,
        projectId,
        status,
        version: Number(id.at(-1)),
        acceptedOptionIndex: status === 'accepted' ? 0 : null,
      }),
    ),
    acceptances: fc.subarray(
      ['a', 'b'].map((suffix) => buildAcceptance({ id: `${id}-${suffix}`, quoteVersionId: id })),
    ),
  });
}

function generatePanel(sectionId: string, id: string) {
  return fc.record({
    panel: fc
      .record({ widthUm: fc.integer({ min: 1, max: 30_000_000 }), notes: textArbitrary })
      .map((fields) => buildPanel({ id, sectionId, ...fields })),
    photos: fc.subarray([buildPhoto({ id: `${id}-photo`, panelId: id })]),
  });
}

function generateProject(id: string) {
  return fc.record({
    project: fc
      .record({
        customerName: textArbitrary,
        status: fc.constantFrom('draft', 'quoted', 'won', 'lost', 'done'),
        updatedAt: timestampArbitrary,
      })
      .map((fields) => buildProject({ id, ...fields })),
    section: fc
      .integer({ min: -630, max: 630 })
      .map((value) => buildSection({ id, projectId: id, pitchDegrees: value / 7 })),
    panels: generateSubset([`${id}-panel-1`, `${id}-panel-2`], (panelId) =>
      generatePanel(id, panelId),
    ),
    charges: fc.subarray([buildCharge({ id, projectId: id })]),
    options: fc.subarray([buildQuoteOption({ id, projectId: id })]),
    quotes: generateSubset([`${id}-v1`, `${id}-v2`], (quoteId) => generateQuote(id, quoteId)),
  });
}

const datasetArbitrary: fc.Arbitrary<Dataset> = fc
  .record({
    business: fc.option(
      fc.record({
        name: textArbitrary,
        editedAt: timestampArbitrary,
        logoPath: fc.constantFrom(null, 'logo/logo-1.png', 'logo/logo-2.png'),
      }),
      { freq: 2 },
    ),
    unitCost: amountArbitrary,
    savedCharges: generateSubset(['saved-1', 'saved-2'], (id) =>
      fc.record({
        id: fc.constant(id),
        label: textArbitrary,
        unitPrice: amountArbitrary,
        isTaxable: fc.boolean(),
      }),
    ),
    groups: generateSubset(PROJECT_IDS, generateProject),
  })
  .map(({ business, unitCost, savedCharges, groups }) => {
    const panels = groups.flatMap((group) => group.panels);
    const quotes = groups.flatMap((group) => group.quotes);
    return buildDataset({
      business: [buildBusiness({ ...business, nextQuoteNo: 2 })],
      materials: [buildMesh({ unitCost }), buildSpline()],
      savedCharges,
      projects: groups.map(({ project }) => project),
      sections: groups.map(({ section }) => section),
      panels: panels.map(({ panel }) => panel),
      photos: panels.flatMap(({ photos }) => photos),
      jobCharges: groups.flatMap(({ charges }) => charges),
      quoteOptions: groups.flatMap(({ options }) => options),
      quoteVersions: quotes.map(({ version }) => version),
      acceptances: quotes.flatMap(({ acceptances }) => acceptances),
    });
  });

type PhoneContents = { dataset: Dataset; fileSuffix: Uint8Array };

/** `fileSuffix` is appended to every file, so one path can have different bytes on two phones. */
export const phoneContentsArbitrary: fc.Arbitrary<PhoneContents> = fc.record({
  dataset: datasetArbitrary,
  fileSuffix: fc.oneof(fc.constant(new Uint8Array()), fc.uint8Array()),
});

export const mergeStrategyArbitrary: fc.Arbitrary<RestoreStrategy> = generateSubset(
  PROJECT_IDS,
  (id) => fc.tuple(fc.constant(id), fc.constantFrom('local', 'backup')),
).map((entries) => ({ mode: 'merge', choices: new Map(entries) }));

export async function createGeneratedPhone({ dataset, fileSuffix }: PhoneContents) {
  const phone = await createPhone(dataset);
  const { files } = phone.fileStore;
  files.forEach((bytes, path) => files.set(path, Buffer.concat([bytes, fileSuffix])));
  return phone;
}
