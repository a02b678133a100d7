import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useState, type ReactElement } from 'react';
import {
  discardBackup,
  inspectBackup,
  type InspectedBackup,
} from '../../../state/backup/inspectBackup';
import {
  restoreBackup,
  type RestoreResult,
  type RestoreStrategy,
} from '../../../state/backup/restoreBackup';
import { useAction } from '../../../state/hooks/useAction';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { RestoreOutcome } from './RestoreOutcome';
import { RestoreSummary } from './RestoreSummary';
import { useBackupTask } from './useBackupTask';

const FAILURE_TEXTS = {
  failureTitle: 'Not restored. Nothing was changed.',
  fallbackMessage: 'Check that the phone has free storage, then choose the backup again.',
};

function FilePrompt({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  return (
    <Screen footer={<Button label="Choose backup file" onPress={onChooseFile} />}>
      <EmptyState
        icon={ArchiveRestore}
        title="Bring your jobs back"
        message="Choose a CageTally backup file. You will see what it holds before anything on this phone changes."
      />
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  const [backup, setBackup] = useState<InspectedBackup | null>(null);
  const [result, setResult] = useState<RestoreResult | null>(null);
  const runInspectBackup = useAction(inspectBackup);
  const runRestoreBackup = useAction(restoreBackup);
  const runDiscardBackup = useAction(discardBackup);
  const runTask = useBackupTask();

  useEffect(() => {
    if (backup) return () => void runDiscardBackup(backup);
  }, [backup, runDiscardBackup]);

  async function chooseFile(): Promise<void> {
    const inspectedBackup = await runTask({
      ...FAILURE_TEXTS,
      progressTitle: 'Opening backup',
      startOperation: runInspectBackup,
    });
    setBackup(inspectedBackup);
  }

  async function startRestore(
    inspectedBackup: InspectedBackup,
    strategy: RestoreStrategy,
  ): Promise<void> {
    const restoreResult = await runTask({
      ...FAILURE_TEXTS,
      progressTitle: 'Restoring backup',
      startOperation: (onProgress) => runRestoreBackup(inspectedBackup, strategy, onProgress),
    });
    setResult(restoreResult);
    setBackup(null);
  }

  return (
    <>
      {!backup && !result && <FilePrompt onChooseFile={chooseFile} />}
      {backup && (
        <RestoreSummary
          summary={backup.summary}
          onRestore={(strategy) => startRestore(backup, strategy)}
        />
      )}
      {result && <RestoreOutcome result={result} />}
    </>
  );
}
