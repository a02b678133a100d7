import type { Business } from '../../utils/model/business';
import { getBusiness } from '../database/repositories/businessRepository';
import { type Query, useDatabaseQuery } from './useDatabaseQuery';

export function useBusiness(): Query<Business> {
  return useDatabaseQuery(getBusiness);
}
