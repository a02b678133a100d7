import type { SectionDetails } from '../../../utils/sections/sectionDraft';
import { appendSection } from '../../database/repositories/sectionRepository';
import { updateRow } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

/** Updates `sectionId`, or without it appends a section. */
export async function saveSection(
  dependencies: Dependencies,
  projectId: string,
  details: SectionDetails,
  sectionId?: string,
): Promise<void> {
  await runProjectTransaction(dependencies, projectId, (executor) =>
    sectionId
      ? updateRow(executor, tables.sections, sectionId, details)
      : appendSection(executor, { ...details, id: dependencies.createId(), projectId }),
  );
}
