import { UserFacingError } from '../errors/UserFacingError';
import { BACKUP_MESSAGES } from './backupMessages';
import type { Dataset, TableName } from './Dataset';
import { indexById } from './rowSets';

/** Checks the foreign keys, and the references that the database's constraints cannot express. */
export function assertReferences(dataset: Dataset): void {
  function assertColumn<Name extends TableName, Column extends keyof Dataset[Name][number]>(
    tableName: Name,
    column: Column & string,
    isResolved: (value: Dataset[Name][number][Column], row: Dataset[Name][number]) => boolean,
  ): void {
    const rows: readonly Dataset[Name][number][] = dataset[tableName];
    const rowIndex = rows.findIndex((row) => !isResolved(row[column], row));
    if (rowIndex === -1) return;
    throw new UserFacingError(
      BACKUP_MESSAGES.brokenReference(`${tableName}.${rowIndex}.${column}`),
    );
  }

  const projectsById = indexById(dataset.projects);
  const panelsById = indexById(dataset.panels);
  const materialsById = indexById(dataset.materials);
  const estimatedProjectIds = new Set(dataset.estimates.map((estimate) => estimate.projectId));
  const sectionsById = indexById(dataset.sections);
  const quotesById = indexById(dataset.quoteVersions);
  const isProject = (id: string): boolean => projectsById.has(id);
  const isMaterialOrNull = (id: string | null): boolean => id === null || materialsById.has(id);

  assertColumn('projects', 'id', (id) => estimatedProjectIds.has(id));
  assertColumn('estimates', 'projectId', isProject);
  assertColumn('sections', 'projectId', isProject);
  assertColumn(
    'sections',
    'parentSectionId',
    (id, section) => id === null || sectionsById.get(id)?.projectId === section.projectId,
  );
  assertColumn('panels', 'sectionId', (id) => sectionsById.has(id));
  assertColumn('panels', 'meshMaterialId', isMaterialOrNull);
  assertColumn('panels', 'splineMaterialId', isMaterialOrNull);
  assertColumn('photos', 'panelId', (id) => panelsById.has(id));
  assertColumn('jobCharges', 'projectId', isProject);
  assertColumn('quoteOptions', 'projectId', isProject);
  assertColumn('quoteOptions', 'meshMaterialId', isMaterialOrNull);
  assertColumn('quoteVersions', 'projectId', isProject);
  assertColumn('acceptances', 'quoteVersionId', (id) => quotesById.has(id));
  assertColumn('acceptances', 'optionIndex', (optionIndex, { quoteVersionId }) =>
    Boolean(quotesById.get(quoteVersionId)?.snapshot.options[optionIndex]),
  );
}
