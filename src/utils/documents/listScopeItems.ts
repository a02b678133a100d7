import { groupBy } from '../collections/groupBy';
import { formatCount } from '../format/formatCount';
import { joinDetails } from '../format/formatList';
import { PANEL_ACTION_LABELS } from '../format/labels';
import type { EstimateLine } from '../model/estimateLine';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import { panelTypeSchema } from '../model/panel';
import { isMarkedForWork } from '../panels/panelState';
import { formatMeasure } from '../pricing/formatLine';
import { findNewMeshName } from './listScheduleRows';

/** The work of the Summary layout, without prices: `Rescreen 12 roof panels with 18×14`. */
export function listScopeItems(job: Job, lines: EstimateLine[], locale: Locale): string[] {
  const markedPanels = job.panels.filter(isMarkedForWork);
  const panelItems = panelTypeSchema.options.flatMap((panelType) => {
    const groups = groupBy(
      markedPanels.filter((panel) => panel.panelType === panelType),
      (panel) => joinDetails([panel.action, findNewMeshName(panel, job)]),
    );
    return [...groups.values()].map((panels) => {
      const meshName = findNewMeshName(panels[0], job);
      const work = `${PANEL_ACTION_LABELS[panels[0].action]} ${formatCount(panels.length, `${panelType} panel`)}`;
      return meshName ? `${work} with ${meshName}` : work;
    });
  });

  const otherItems = lines
    .filter(({ kind }) => kind === 'charge' || (kind === 'labor' && markedPanels.length === 0))
    .map((line) =>
      line.unit === 'each' && line.quantity !== '1'
        ? `${line.label} × ${formatMeasure(line, locale)}`
        : line.label,
    );
  return [...panelItems, ...otherItems];
}
