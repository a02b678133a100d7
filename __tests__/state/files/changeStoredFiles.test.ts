import { updateRow } from '../../../src/state/database/rows';
import { tables } from '../../../src/state/database/tables';
import { changeStoredFiles, storeFile } from '../../../src/state/files/storedFiles';
import type { Dependencies } from '../../../src/state/services/Dependencies';
import { assertAtomicity } from '../../support/assertAtomicity';
import { FAILURE_MODES } from '../../support/createFaultInjector';

const SOURCE_PATH = '/cache/picked.png';

function writeSourceFile({ fileStore }: Dependencies) {
  return fileStore.writeText(SOURCE_PATH, 'logo bytes');
}

function commitLogoPath({ database }: Dependencies, logoPath: string) {
  return database.runTransaction((executor) =>
    updateRow(executor, tables.business, 'business', { logoPath }),
  );
}

test.each(FAILURE_MODES)('storing a file and then committing is atomic on any %s', async (mode) => {
  await assertAtomicity(mode, {
    arrangeState: writeSourceFile,
    runAction: (dependencies) =>
      changeStoredFiles(dependencies, async () =>
        commitLogoPath(dependencies, await storeFile(dependencies, SOURCE_PATH, 'logo', 'png')),
      ),
  });
});

test('assertAtomicity rejects an action that commits before it stores the file', async () => {
  const assertion = assertAtomicity('crash', {
    arrangeState: writeSourceFile,
    runAction: async (dependencies) => {
      await commitLogoPath(dependencies, 'logo/a.png');
      await dependencies.fileStore.copyFile(SOURCE_PATH, '/private/logo/a.png');
    },
  });

  await expect(assertion).rejects.toThrow('logo/a.png');
});
