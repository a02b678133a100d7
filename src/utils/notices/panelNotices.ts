import {
  formatOversizeMessage,
  listOversizePanels,
  type OversizePiece,
} from '../cutPlan/oversizePieces';
import { listRescreenPanels } from '../cutPlan/panelPieces';
import type { UnitSystem } from '../model/fields';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import { describeCondition } from '../panels/describePanel';
import { isDamaged, isMarkedForWork } from '../panels/panelState';
import { createPanelNotices, type JobNotice } from './JobNotice';

const MAX_OVERSIZE_NOTICE_COUNT = 3;

export function listMissingMaterialNotices({ panels }: Job): JobNotice[] {
  const withoutMesh = listRescreenPanels({ panels }).filter(
    (panel) => panel.meshMaterialId === null,
  );
  const withoutSpline = panels.filter(
    (panel) => isMarkedForWork(panel) && panel.splineMaterialId === null,
  );
  return [
    ...createPanelNotices(withoutMesh, 'has no mesh.', 'have no mesh.'),
    ...createPanelNotices(withoutSpline, 'has no spline.', 'have no spline.'),
  ];
}

export function listKeptDamageNotices({ panels }: Job): JobNotice[] {
  const keptPanels = panels.filter((panel) => isDamaged(panel) && !isMarkedForWork(panel));
  const condition = keptPanels[0] && describeCondition(keptPanels[0]).toLowerCase();
  return createPanelNotices(
    keptPanels,
    `is ${condition} but set to Keep.`,
    'are damaged but set to Keep.',
  );
}

/** Respline bills no mesh, which these panels probably need. */
export function listResplineNotices({ panels }: Job): JobNotice[] {
  const affectedPanels = panels.filter(
    ({ action, damage }) => action === 'respline' && ['torn', 'missing', 'worn'].includes(damage),
  );
  return createPanelNotices(
    affectedPanels,
    `is ${affectedPanels[0]?.damage} but set to Respline, so it gets no mesh.`,
    'are damaged but set to Respline, so they get no mesh.',
  );
}

/** The largest pieces get their arithmetic, and one more notice names the rest. */
export function listOversizeNotices(job: Job, locale: Locale): JobNotice[] {
  const pieces = listOversizePanels(job).sort(
    (first, second) => second.requiredUm - first.requiredUm,
  );
  const otherPanels = pieces.slice(MAX_OVERSIZE_NOTICE_COUNT).map(({ panel }) => panel);
  return [
    ...pieces
      .slice(0, MAX_OVERSIZE_NOTICE_COUNT)
      .map((piece) => createOversizeNotice(piece, job.project.units, locale)),
    ...createPanelNotices(
      otherPanels,
      'does not fit your rolls either.',
      'do not fit your rolls either.',
    ),
  ];
}

export function createOversizeNotice(
  piece: OversizePiece,
  unitSystem: UnitSystem,
  locale: Locale,
): JobNotice {
  return {
    message: formatOversizeMessage(piece, unitSystem, locale),
    actionLabel:
      piece.dimension === 'width' && piece.mesh.unit !== 'roll' ? 'Add width' : 'Edit mesh',
    target: { material: piece.mesh },
  };
}
