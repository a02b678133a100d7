import { savePanel } from '../../../src/state/actions/panels/savePanel';
import { importPhoto } from '../../../src/state/actions/photos/importPhoto';
import { deleteProject } from '../../../src/state/actions/projects/deleteProject';
import { acceptQuote } from '../../../src/state/actions/quotes/acceptQuote';
import { createStoredEntry } from '../../../src/utils/panels/panelEntries';
import { assertAtomicity } from '../../support/assertAtomicity';
import { seedDataset } from '../../support/backups';
import { FAILURE_MODES } from '../../support/createFaultInjector';
import {
  buildAcceptance,
  buildFullDataset,
  buildQuoteVersion,
} from '../../support/datasetBuilders';
import { issueQuote } from '../../support/quotes';

const DATASET = buildFullDataset();

describe.each(FAILURE_MODES)('with an injected %s at each operation', (failureMode) => {
  test('savePanel with added and deleted photos is atomic', async () => {
    const failurePointCount = await assertAtomicity(failureMode, {
      arrangeState: async (phone) => {
        await seedDataset(phone, DATASET);
        await phone.fileStore.writeText('/cache/picked.jpg', 'new photo');
        const entry = createStoredEntry(DATASET.panels[0], DATASET.photos.slice(1));
        return {
          ...entry,
          photos: [...entry.photos, (await importPhoto(phone, '/cache/picked.jpg'))!],
        };
      },
      runAction: (phone, entry) => savePanel(phone, 'project-1', entry),
    });

    expect(failurePointCount).toBe(17);
  });

  test('saveQuote is atomic', async () => {
    const failurePointCount = await assertAtomicity(failureMode, {
      arrangeState: (phone) =>
        seedDataset(phone, buildFullDataset({ quoteVersions: [], acceptances: [] })),
      runAction: (phone) => issueQuote(phone),
    });

    expect(failurePointCount).toBe(49);
  });

  test('acceptQuote is atomic', async () => {
    const failurePointCount = await assertAtomicity(failureMode, {
      arrangeState: (phone) =>
        seedDataset(
          phone,
          buildFullDataset({ quoteVersions: [buildQuoteVersion()], acceptances: [] }),
        ),
      runAction: (phone) => acceptQuote(phone, buildQuoteVersion(), buildAcceptance()),
    });

    expect(failurePointCount).toBe(21);
  });

  test('deleteProject is atomic', async () => {
    const failurePointCount = await assertAtomicity(failureMode, {
      arrangeState: (phone) => seedDataset(phone, DATASET),
      runAction: (phone) => deleteProject(phone, 'project-1'),
    });

    expect(failurePointCount).toBe(15);
  });
});
