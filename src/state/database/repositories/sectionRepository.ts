import { getNextSortOrder } from '../../../utils/collections/getNextSortOrder';
import type { Section } from '../../../utils/model/section';
import type { Executor } from '../createDatabase';
import { upsertRows } from '../rows';
import { tables } from '../tables';
import { listProjectRows } from './jobRepository';

export async function appendSection(
  executor: Executor,
  fields: Omit<Section, 'sortOrder'>,
): Promise<Section> {
  const sections = await listProjectRows(executor, tables.sections, fields.projectId);
  const section = { ...fields, sortOrder: getNextSortOrder(sections) };
  await upsertRows(executor, tables.sections, [section]);
  return section;
}
