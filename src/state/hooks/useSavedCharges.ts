import type { SavedCharge } from '../../utils/model/charge';
import { listSavedCharges } from '../database/repositories/savedChargeRepository';
import { useDatabaseQuery, type Query } from './useDatabaseQuery';

export function useSavedCharges(): Query<SavedCharge[]> {
  return useDatabaseQuery(listSavedCharges);
}
