import type { Job } from '../model/job';
import type { Material, MaterialKind } from '../model/material';
import type { Panel } from '../model/panel';

type MaterialContext = Pick<Job, 'materials' | 'project'>;
export type PanelMaterialIds = Pick<Panel, 'meshMaterialId' | 'splineMaterialId'>;

/** What a picker offers: no archived material, and sample materials only in a sample project. */
export function listSelectableMaterials(job: MaterialContext, kind: MaterialKind): Material[] {
  return job.materials.filter(
    (material) =>
      material.kind === kind &&
      !material.isArchived &&
      (job.project.isSample || !material.isSample),
  );
}

function getDefaultMaterialId(
  job: MaterialContext,
  kind: MaterialKind,
  previousId: string | null | undefined,
): string | null {
  const materials = listSelectableMaterials(job, kind);
  const onlyMaterial = materials.length === 1 ? materials[0] : undefined;
  return (materials.find(({ id }) => id === previousId) ?? onlyMaterial)?.id ?? null;
}

/** A new panel takes each material from `previousPanel`, or else the only one of its kind. */
export function getDefaultMaterialIds(
  job: MaterialContext,
  previousPanel: PanelMaterialIds | undefined,
): PanelMaterialIds {
  return {
    meshMaterialId: getDefaultMaterialId(job, 'mesh', previousPanel?.meshMaterialId),
    splineMaterialId: getDefaultMaterialId(job, 'spline', previousPanel?.splineMaterialId),
  };
}
