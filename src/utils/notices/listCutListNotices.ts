import {
  getRollStock,
  hasPieceSize,
  listMeshPanels,
  listRescreenPanels,
} from '../cutPlan/panelPieces';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import { isSizeEstimated } from '../panels/panelState';
import { createPanelNotices, type JobNotice } from './JobNotice';
import { listMissingMaterialNotices, listOversizeNotices } from './panelNotices';

/** What the cut plan leaves out, and what must be measured before cutting. */
export function listCutListNotices(job: Job, locale: Locale): JobNotice[] {
  const rescreenPanels = listRescreenPanels(job);
  const rollSizeNotices = listMeshPanels(job)
    .filter(({ mesh }) => getRollStock(mesh) === null)
    .map(({ mesh }) => ({
      message: `${mesh.name} has no roll size, so its cuts are not planned.`,
      actionLabel: 'Add size',
      target: { material: mesh },
    }));

  return [
    ...listMissingMaterialNotices(job),
    ...rollSizeNotices,
    ...listOversizeNotices(job, locale),
    ...createPanelNotices(
      rescreenPanels.filter(hasPieceSize).filter(isSizeEstimated),
      'has an estimated size. Measure it before you cut.',
      'have estimated sizes. Measure them before you cut.',
    ),
  ];
}
