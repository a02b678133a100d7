import type { Photo } from '../../../utils/model/photo';
import type { Executor } from '../createDatabase';
import { selectRows, upsertRows } from '../rows';
import { tables } from '../tables';

/** In the order of the project's panels. */
export function listProjectPhotos(executor: Executor, projectId: string): Promise<Photo[]> {
  const sql = `
    SELECT photos.* FROM sections
    JOIN panels ON panels.sectionId = sections.id
    JOIN photos ON photos.panelId = panels.id
    WHERE sections.projectId = ?
    ORDER BY sections.sortOrder, panels.sortOrder, photos.sortOrder`;
  return selectRows(executor, tables.photos, sql, [projectId]);
}

export async function replacePanelPhotos(
  executor: Executor,
  panelId: string,
  photos: Omit<Photo, 'panelId' | 'sortOrder'>[],
): Promise<void> {
  await executor.executeStatement('DELETE FROM photos WHERE panelId = ?', [panelId]);
  await upsertRows(
    executor,
    tables.photos,
    photos.map((photo, sortOrder) => ({ ...photo, panelId, sortOrder })),
  );
}

export async function countPanelPhotos(
  executor: Executor,
  panelId: string | null,
): Promise<number> {
  const rows = await executor.executeStatement('SELECT id FROM photos WHERE panelId = ?', [
    panelId,
  ]);
  return rows.length;
}
