import { createRef, useRef } from 'react';
import type { BackupProgress, ProgressListener } from '../../../utils/backup/BackupProgress';
import { getUserMessage } from '../../../utils/errors/UserFacingError';
import { useDialogs } from '../../dialogs/useDialogs';
import { BackupProgressDialog, type ProgressDialogHandle } from './BackupProgressDialog';

type BackupTask<Result> = {
  progressTitle: string;
  failureTitle: string;
  fallbackMessage: string;
  startOperation: (onProgress: ProgressListener) => Promise<Result>;
};

/** Resolves with null after showing a failure, and when a task is already running. */
type RunTask = <Result>(task: BackupTask<Result>) => Promise<Result | null>;

export function useBackupTask(): RunTask {
  const { showDialog, showMessage } = useDialogs();
  const isRunningRef = useRef(false);

  return async ({ progressTitle, failureTitle, fallbackMessage, startOperation }) => {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    const dialogRef = createRef<ProgressDialogHandle>();
    let latestProgress: BackupProgress | null = null;
    const operation = startOperation((progress) => {
      latestProgress = progress;
      dialogRef.current?.showProgress(progress);
    });
    await showDialog((closeDialog) => {
      void Promise.allSettled([operation]).then(() => closeDialog());
      return (
        <BackupProgressDialog
          ref={dialogRef}
          title={progressTitle}
          getInitialProgress={() => latestProgress}
        />
      );
    });
    isRunningRef.current = false;

    try {
      return await operation;
    } catch (error) {
      await showMessage(failureTitle, getUserMessage(error, fallbackMessage));
      return null;
    }
  };
}
