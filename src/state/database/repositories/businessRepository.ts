import { type Business, BUSINESS_ID } from '../../../utils/model/business';
import type { Executor } from '../createDatabase';
import { getRow } from '../rows';
import { tables } from '../tables';

export function getBusiness(executor: Executor): Promise<Business> {
  return getRow(executor, tables.business, BUSINESS_ID);
}
