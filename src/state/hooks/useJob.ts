import { useCallback } from 'react';
import type { Job } from '../../utils/model/job';
import { findJob } from '../database/repositories/jobRepository';
import { type Query, useDatabaseQuery } from './useDatabaseQuery';

/** The data is null when the project does not exist. */
export function useJob(projectId: string): Query<Job | null> {
  return useDatabaseQuery(useCallback((executor) => findJob(executor, projectId), [projectId]));
}
