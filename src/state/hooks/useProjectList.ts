import type { ProjectSummary } from '../../utils/projects/projectSummary';
import { listProjectSummaries } from '../database/repositories/projectRepository';
import { type Query, useDatabaseQuery } from './useDatabaseQuery';

export function useProjectList(): Query<ProjectSummary[]> {
  return useDatabaseQuery(listProjectSummaries);
}
