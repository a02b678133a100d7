import type { Job } from '../../utils/model/job';
import type { Executor } from '../database/createDatabase';
import { getBusiness } from '../database/repositories/businessRepository';
import { listMaterials } from '../database/repositories/materialRepository';
import { type Query, useDatabaseQuery } from './useDatabaseQuery';

export type MaterialCatalog = Pick<Job, 'business' | 'materials'>;

async function readMaterialCatalog(executor: Executor): Promise<MaterialCatalog> {
  return { business: await getBusiness(executor), materials: await listMaterials(executor) };
}

export function useMaterialCatalog(): Query<MaterialCatalog> {
  return useDatabaseQuery(readMaterialCatalog);
}
