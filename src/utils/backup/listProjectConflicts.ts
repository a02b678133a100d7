import type { Dataset, ProjectRows } from './Dataset';
import { groupRowsByProject, type ProjectGroup } from './groupRowsByProject';

export type MergeSide = 'local' | 'backup';

export type ProjectCopy = {
  customerName: string;
  siteAddress: string;
  updatedAt: string;
  panelCount: number;
  photoCount: number;
};

/** A project that is on both sides with different contents. A tie makes `local` the newer side. */
export type ProjectConflict = Record<MergeSide, ProjectCopy> & {
  projectId: string;
  newerSide: MergeSide;
};

/** Omits the photos' paths, which a restore changes when a file name is already in use. */
function serializeRows(rows: ProjectRows): string {
  const photos = rows.photos.map(({ filePath, thumbnailPath, ...photo }) => photo);
  return Object.values({ ...rows, photos })
    .flatMap((tableRows) => tableRows.map((row) => JSON.stringify(row)).sort())
    .join();
}

function describeCopy({ project, rows }: ProjectGroup): ProjectCopy {
  return {
    customerName: project.customerName,
    siteAddress: project.siteAddress,
    updatedAt: project.updatedAt,
    panelCount: rows.panels.length,
    photoCount: rows.photos.length,
  };
}

/** The rows of both sides must list their fields in schema order. */
export function listProjectConflicts(local: Dataset, backup: Dataset): ProjectConflict[] {
  const backupGroups = groupRowsByProject(backup);
  return [...groupRowsByProject(local)].flatMap(([projectId, localGroup]) => {
    const backupGroup = backupGroups.get(projectId);
    if (!backupGroup || serializeRows(localGroup.rows) === serializeRows(backupGroup.rows)) {
      return [];
    }
    const isBackupNewer =
      Date.parse(backupGroup.project.updatedAt) > Date.parse(localGroup.project.updatedAt);
    return {
      projectId,
      newerSide: isBackupNewer ? 'backup' : 'local',
      local: describeCopy(localGroup),
      backup: describeCopy(backupGroup),
    };
  });
}
