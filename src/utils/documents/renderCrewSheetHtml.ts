import { formatCutList } from '../cutPlan/formatCutList';
import { formatDate } from '../dates/formatDate';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import { buildPrintedPanelMap } from './printedPanelMap';
import { renderDocument } from './renderDocument';

const ROW_TEMPLATE = `
<div class="row"><div>{{title}} <span class="muted">{{detail}}</span></div><div class="amount strong">{{value}}</div></div>`;

const CREW_SHEET_TEMPLATE = `
{{> customer}}
<h2>To load</h2>
{{#loadRows}}${ROW_TEMPLATE}{{/loadRows}}
{{#notices}}<p class="notice block">{{message}}</p>{{/notices}}
{{#rolls}}
<h2>{{title}} · {{meshName}}</h2>
{{#cuts}}
<div class="block">
  <h3>{{title}}</h3>
  <div class="strip">
    {{#pieces}}
    <div class="piece" style="width: {{widthPercent}}%"><div class="strong">{{title}}</div><div>{{sizeText}}</div></div>
    {{/pieces}}
  </div>
  {{#key}}<div>{{.}}</div>{{/key}}
</div>
{{/cuts}}
{{/rolls}}
{{#unplannedRows.length}}<h2>Not on a roll</h2>{{/unplannedRows.length}}
{{#unplannedRows}}${ROW_TEMPLATE}{{/unplannedRows}}
{{#panelNotes.length}}<h2>Panel notes</h2>{{/panelNotes.length}}
{{#panelNotes}}<p class="paragraphs"><span class="strong">{{label}}</span> {{notes}}</p>{{/panelNotes}}
{{> panelMap}}`;

/** The cut list and the panel map, without any price. */
export function renderCrewSheetHtml(job: Job, now: Date, locale: Locale): string {
  const cutList = formatCutList(job, locale);
  return renderDocument({
    title: 'Crew sheet',
    titleLines: [formatDate(now), `Sizes include ${cutList.overlapText}`],
    business: job.business,
    project: job.project,
    taxLabel: job.estimate.taxLabel,
    logoBase64: null,
    bodyTemplate: CREW_SHEET_TEMPLATE,
    bodyView: {
      ...cutList,
      panelNotes: job.panels.filter(({ notes }) => notes !== ''),
      panelMap: buildPrintedPanelMap(job),
    },
  });
}
