import { useRef, useState } from 'react';
import { useDialogs } from './useDialogs';

type Task = {
  isRunning: boolean;
  /** Ignores a call while a task runs, so a double tap acts once. A failure opens a dialog. */
  runTask: (task: () => Promise<unknown>, failureMessage?: string) => Promise<void>;
};

export function useTask(): Task {
  const { reportFailure } = useDialogs();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  return {
    isRunning,
    runTask: async (task, failureMessage) => {
      if (isRunningRef.current) return;
      updateIsRunning(true);
      await reportFailure(
        task().finally(() => updateIsRunning(false)),
        failureMessage,
      );
    },
  };
}
