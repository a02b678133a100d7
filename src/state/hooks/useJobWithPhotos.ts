import { useCallback } from 'react';
import type { Job } from '../../utils/model/job';
import type { Photo } from '../../utils/model/photo';
import { findJob } from '../database/repositories/jobRepository';
import { listProjectPhotos } from '../database/repositories/photoRepository';
import { type Query, useDatabaseQuery } from './useDatabaseQuery';

export function useJobWithPhotos(projectId: string): Query<{ job: Job; photos: Photo[] } | null> {
  return useDatabaseQuery(
    useCallback(
      async (executor) => {
        const job = await findJob(executor, projectId);
        return job && { job, photos: await listProjectPhotos(executor, projectId) };
      },
      [projectId],
    ),
  );
}
