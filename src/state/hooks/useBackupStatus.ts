import { useCallback } from 'react';
import { type BackupStatus, getBackupStatus } from '../backup/backupStatus';
import { useDependencies } from './DependenciesContext';
import { type Query, useDatabaseQuery } from './useDatabaseQuery';

/** A backup or a dismissal commits nothing, so call `reloadData` after either. */
export function useBackupStatus(): Query<BackupStatus> {
  const dependencies = useDependencies();
  return useDatabaseQuery(
    useCallback((executor) => getBackupStatus(dependencies, executor), [dependencies]),
  );
}
