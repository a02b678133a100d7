import { BLANK_BUSINESS_SETTINGS } from '../defaults/createDefaultBusiness';
import type { Business } from '../model/business';
import type { Dataset } from './Dataset';

const BLANK_SETTING_NAMES = Object.keys(
  BLANK_BUSINESS_SETTINGS,
) as (keyof typeof BLANK_BUSINESS_SETTINGS)[];

/** Edited details are kept. A phone without projects of its own also fills its blank settings. */
export function mergeBusiness(
  { business: [local], projects }: Dataset,
  backup: Business,
): Business {
  if (local.editedAt === null) return backup;
  // The currencies differ only when every project and material comes from the backup.
  const business = { ...local, currency: backup.currency };
  if (projects.some(({ isSample }) => !isSample)) return business;

  const filledEntries = BLANK_SETTING_NAMES.filter(
    (name) => JSON.stringify(local[name]) === JSON.stringify(BLANK_BUSINESS_SETTINGS[name]),
  ).map((name) => [name, backup[name]]);
  const { areaRateUnit } = local.areaRate === null ? backup : local;
  return { ...business, ...Object.fromEntries(filledEntries), areaRateUnit };
}
