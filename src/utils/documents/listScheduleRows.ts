import { groupBy } from '../collections/groupBy';
import { joinDetails } from '../format/formatList';
import { PANEL_ACTION_LABELS, PANEL_TYPE_LABELS } from '../format/labels';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import type { Panel } from '../model/panel';
import { describeCondition } from '../panels/describePanel';
import { formatPanelSize } from '../panels/formatPanelSize';
import { isMarkedForWork, isSizeEstimated } from '../panels/panelState';

export type ScheduleRow = {
  labels: string;
  count: number;
  type: string;
  size: string;
  condition: string;
  work: string;
};

/** The name of the mesh that a Rescreen panel gets. */
export function findNewMeshName(panel: Panel, { materials }: Job): string | undefined {
  if (panel.action !== 'rescreen') return undefined;
  return materials.find(({ id }) => id === panel.meshMaterialId)?.name;
}

/** The panels that the quote includes. Panels that read the same share a row. */
export function listScheduleRows(job: Job, isMeshShown: boolean, locale: Locale): ScheduleRow[] {
  const entries = job.panels.filter(isMarkedForWork).map((panel) => {
    const size = formatPanelSize(panel, job.project.units, locale);
    const cells = {
      type: PANEL_TYPE_LABELS[panel.panelType],
      size: isSizeEstimated(panel) ? `${size} (estimated)` : size,
      condition: describeCondition(panel),
      work: joinDetails([
        PANEL_ACTION_LABELS[panel.action],
        isMeshShown && findNewMeshName(panel, job),
      ]),
    };
    return { label: panel.label, cells };
  });

  return [...groupBy(entries, ({ cells }) => JSON.stringify(cells)).values()].map(
    (equalEntries) => ({
      ...equalEntries[0].cells,
      labels: equalEntries.map(({ label }) => label).join(', '),
      count: equalEntries.length,
    }),
  );
}
