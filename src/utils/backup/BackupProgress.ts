export type BackupStage =
  'reading' | 'copying' | 'compressing' | 'extracting' | 'verifying' | 'writing';

/** `fraction` is the completed share of the stage, from 0 to 1, when that is known. */
export type BackupProgress = { stage: BackupStage; fraction?: number };

export type ProgressListener = (progress: BackupProgress) => void;
