import { saveBackup, shareBackup } from '../../../state/backup/exportBackup';
import { useAction } from '../../../state/hooks/useAction';
import { formatCount } from '../../../utils/format/formatCount';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStorageWarning } from '../../dialogs/useStorageWarning';
import { useBackupTask } from './useBackupTask';

const EXPORT_TEXTS = {
  progressTitle: 'Creating backup',
  failureTitle: 'No backup was made',
  fallbackMessage:
    'Check that the phone and the place you picked have free storage, then try again.',
};

type BackupExport = { startSave: () => Promise<void>; startShare: () => Promise<void> };

function formatMissingFiles(missingFileCount: number): string {
  const files = formatCount(missingFileCount, 'image or PDF', 'images or PDFs');
  return `The backup holds everything except ${files} that this phone no longer has.`;
}

/** The complete save and share flows: storage warning, progress and outcome. */
export function useBackupExport(onSaved?: () => void): BackupExport {
  const runSaveBackup = useAction(saveBackup);
  const runShareBackup = useAction(shareBackup);
  const confirmStorage = useStorageWarning();
  const runTask = useBackupTask();
  const { showMessage } = useDialogs();

  async function startSave(): Promise<void> {
    if (!(await confirmStorage())) return;
    const result = await runTask({ ...EXPORT_TEXTS, startOperation: runSaveBackup });
    if (result?.outcome !== 'completed') return;
    onSaved?.();
    const message =
      result.missingFileCount > 0
        ? formatMissingFiles(result.missingFileCount)
        : 'Keep a copy off this phone, such as in a cloud drive or on a computer.';
    await showMessage('Backup saved', message);
  }

  async function startShare(): Promise<void> {
    if (!(await confirmStorage())) return;
    const result = await runTask({ ...EXPORT_TEXTS, startOperation: runShareBackup });
    if (result?.outcome === 'completed' && result.missingFileCount > 0) {
      await showMessage('Some files are missing', formatMissingFiles(result.missingFileCount));
    }
  }

  return { startSave, startShare };
}
