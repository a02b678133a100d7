import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import type {
  BackupProgress,
  BackupStage,
  ProgressListener,
} from '../../../utils/backup/BackupProgress';
import { Dialog } from '../../dialogs/Dialog';
import { Progress } from '../../ui/Progress';
import { Text } from '../../ui/Text';

const STAGE_LABELS: Record<BackupStage, string> = {
  reading: 'Collecting your jobs',
  copying: 'Copying photos and PDFs',
  compressing: 'Building the backup file',
  extracting: 'Unpacking the backup',
  verifying: 'Checking photos and PDFs',
  writing: 'Saving your jobs',
};

export type ProgressDialogHandle = { showProgress: ProgressListener };

type Props = {
  title: string;
  ref: Ref<ProgressDialogHandle>;
  /** The operation starts before the dialog mounts. */
  getInitialProgress: () => BackupProgress | null;
};

function formatProgress(progress: BackupProgress | null): string {
  if (!progress) return 'Getting ready…';
  const { stage, fraction } = progress;
  const label = `${STAGE_LABELS[stage]}…`;
  return fraction === undefined ? label : `${label} ${Math.floor(fraction * 100)}%`;
}

/** It cannot be dismissed, which keeps the user from editing data during an export or a restore. */
export function BackupProgressDialog({ title, ref, getInitialProgress }: Props): ReactElement {
  const [message, setMessage] = useState(() => formatProgress(getInitialProgress()));
  useImperativeHandle(ref, () => ({
    showProgress: (progress) => setMessage(formatProgress(progress)),
  }));
  return (
    <Dialog title={title} onDismiss={() => undefined}>
      <Text color="textSecondary">Keep CageTally open until this finishes.</Text>
      <Progress message={message} />
    </Dialog>
  );
}
