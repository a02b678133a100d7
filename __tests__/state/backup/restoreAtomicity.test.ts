import { inspectBackup } from '../../../src/state/backup/inspectBackup';
import { restoreBackup } from '../../../src/state/backup/restoreBackup';
import { assertAtomicity } from '../../support/assertAtomicity';
import {
  createZip,
  ignoreProgress,
  MERGE,
  REPLACE,
  seedDataset,
  setPickedFile,
} from '../../support/backups';
import { buildProject } from '../../support/builders';
import { FAILURE_MODES } from '../../support/createFaultInjector';
import { buildFullDataset, buildPhoto, buildQuoteVersion } from '../../support/datasetBuilders';

// Compared with the backup, it has equal files, files of its own and absent files.
const LOCAL_DATASET = buildFullDataset({
  projects: [
    buildProject({ updatedAt: '2027-01-01T15:00:00.000Z' }),
    buildProject({ id: 'project-2' }),
  ],
  photos: [buildPhoto(), buildPhoto({ id: 'local-photo' })],
  quoteVersions: [buildQuoteVersion({ id: 'quote-2', projectId: 'project-2', quoteNo: 'Q-0002' })],
  acceptances: [],
});

describe.each([REPLACE, MERGE])('a restore by $mode', (strategy) => {
  test.each(FAILURE_MODES)('leaves the old state or the new after any %s', async (failureMode) => {
    const zipBytes = await createZip(buildFullDataset());

    const failurePointCount = await assertAtomicity(failureMode, {
      arrangeState: async (phone) => {
        await seedDataset(phone, LOCAL_DATASET);
        await phone.fileStore.writeText('/private/photos/photo-1.jpg', 'different bytes');
        setPickedFile(phone, zipBytes);
      },
      runAction: async (dependencies) => {
        const backup = await inspectBackup(dependencies, ignoreProgress);
        await restoreBackup(dependencies, backup!, strategy, ignoreProgress);
      },
    });

    expect(failurePointCount).toBe({ replace: 102, merge: 111 }[strategy.mode]);
  });
});
