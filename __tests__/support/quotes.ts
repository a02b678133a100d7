import { loadQuoteContent } from '../../src/state/actions/quotes/loadQuoteContent';
import { prepareQuote } from '../../src/state/actions/quotes/prepareQuote';
import { saveQuote } from '../../src/state/actions/quotes/saveQuote';
import { listQuoteVersions } from '../../src/state/database/repositories/quoteRepository';
import type { Dependencies } from '../../src/state/services/Dependencies';
import { renderQuoteHtml } from '../../src/utils/documents/renderQuoteHtml';
import type { Job } from '../../src/utils/model/job';
import { buildQuoteSnapshot } from '../../src/utils/quotes/buildQuoteSnapshot';
import { ignoreProgress } from './backups';
import { buildJob, buildMesh, buildPanels, buildSpline } from './builders';
import { buildQuoteOption } from './datasetBuilders';
import { US_LOCALE } from './locales';

const QUOTE_DATES = { issuedOn: '2027-01-07', validUntil: '2027-02-06' };

/** Two torn panels and an intact one, at $75 installed: $150, $180 with Pet mesh, $225 for all. */
export function buildThreeOptionJob() {
  return buildJob({
    materials: [
      buildMesh(),
      buildMesh({ id: 'mesh-2', name: 'Pet mesh', upchargePercent: '20' }),
      buildSpline(),
    ],
    panels: buildPanels([{}, {}, { damage: 'none', action: 'keep' }]),
    estimate: { panelRate: '75', areMaterialsIncluded: true, depositPercent: '25' },
    options: [
      buildQuoteOption(),
      buildQuoteOption({ id: 'option-2', sortOrder: 1, meshMaterialId: 'mesh-2' }),
      buildQuoteOption({ id: 'option-3', sortOrder: 2, scope: 'allPanels' }),
    ],
  });
}

/** The words of a document as a reader sees them, separated by single spaces. */
export function extractText(html: string) {
  const characters = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", '#x2F': '/' };
  return html
    .replace(/<head>[^]*<\/head>|<[^>]+>/g, ' ')
    .replace(/&(amp|lt|gt|quot|#39|#x2F);/g, (_, name: keyof typeof characters) => characters[name])
    .replace(/\s+/g, ' ');
}

export function renderJobHtml(job: Job) {
  const content = {
    job,
    identity: { quoteNo: 'Q-0001', version: 1 },
    logoBase64: null,
    photos: [],
  };
  return renderQuoteHtml(content, buildQuoteSnapshot(job, QUOTE_DATES), US_LOCALE);
}

export function renderJobText(job: Job) {
  return extractText(renderJobHtml(job));
}

export async function previewQuote(dependencies: Dependencies, projectId = 'project-1') {
  const content = await loadQuoteContent(dependencies, projectId, ignoreProgress);
  return prepareQuote(dependencies, content, QUOTE_DATES.validUntil);
}

export async function issueQuote(dependencies: Dependencies, projectId?: string) {
  return saveQuote(dependencies, await previewQuote(dependencies, projectId));
}

export function readQuoteVersions({ database }: Dependencies) {
  return database.runRead((executor) => listQuoteVersions(executor, 'project-1'));
}
