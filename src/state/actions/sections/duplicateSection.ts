import { MAX_NAME_LENGTH } from '../../../utils/model/limits';
import { assertPanelCapacity } from '../../../utils/panels/assertPanelCapacity';
import { createLabelGenerator } from '../../../utils/panels/createLabelGenerator';
import { listProjectPanels } from '../../database/repositories/jobRepository';
import { appendSection } from '../../database/repositories/sectionRepository';
import { getRow, upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

const COPY_SUFFIX = ' copy';

/** Appends a copy of the section and its panels, with new labels and without photos. */
export function duplicateSection(
  dependencies: Dependencies,
  projectId: string,
  sectionId: string,
): Promise<void> {
  const { createId } = dependencies;
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    const projectPanels = await listProjectPanels(executor, projectId);
    const sourcePanels = projectPanels.filter((panel) => panel.sectionId === sectionId);
    assertPanelCapacity(projectPanels.length + sourcePanels.length);

    const source = await getRow(executor, tables.sections, sectionId);
    const name = source.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
    const section = await appendSection(executor, { ...source, id: createId(), name });
    const createLabel = createLabelGenerator(section, projectPanels);
    const panels = sourcePanels.map((panel) => ({
      ...panel,
      id: createId(),
      sectionId: section.id,
      label: createLabel(),
    }));
    await upsertRows(executor, tables.panels, panels);
  });
}
