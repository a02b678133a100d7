import Mustache from 'mustache';
import { joinDetails } from '../format/formatList';
import { ENCLOSURE_TYPE_LABELS } from '../format/labels';
import type { QuoteSnapshot } from '../model/quoteSnapshot';
import { getTaxLabel } from '../quotes/formatOptionAmounts';
import { DOCUMENT_STYLES } from './documentStyles';
import { PANEL_MAP_TEMPLATE } from './printedPanelMap';

type DocumentInput = {
  title: string;
  /** The lines below the title, such as the quote number and dates. */
  titleLines: string[];
  business: QuoteSnapshot['business'];
  project: QuoteSnapshot['project'];
  taxLabel: string;
  logoBase64: string | null;
  /** A Mustache template. It can include the partials `customer`, `terms` and `panelMap`. */
  bodyTemplate: string;
  bodyView: object;
};

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>{{documentTitle}}</title><style>${DOCUMENT_STYLES}</style></head>
<body>
<div class="columns letterhead">
  <div>
    {{#logoBase64}}<img class="logo" alt="" src="data:image/png;base64,{{{.}}}">{{/logoBase64}}
    <div class="name">{{businessName}}</div>
    {{#businessLines}}<div class="muted">{{.}}</div>{{/businessLines}}
  </div>
  <div class="right">
    <h1>{{documentTitle}}</h1>
    {{#titleLines}}<div>{{.}}</div>{{/titleLines}}
  </div>
</div>
{{> body}}
</body>
</html>`;

const CUSTOMER_TEMPLATE = `
<div>
  <div class="caption">Customer and site</div>
  <div class="name">{{customerName}}</div>
  {{#customerLines}}<div>{{.}}</div>{{/customerLines}}
</div>`;

const TERMS_TEMPLATE = `
{{#warrantyText}}<h2>Warranty</h2><p class="paragraphs">{{.}}</p>{{/warrantyText}}
{{#termsText}}<h2>Terms</h2><p class="paragraphs">{{.}}</p>{{/termsText}}`;

/** Mustache escapes every value except the base64 images, which use triple braces. */
export function renderDocument(input: DocumentInput): string {
  const { business, project } = input;
  const view = {
    documentTitle: input.title,
    titleLines: input.titleLines,
    logoBase64: input.logoBase64,
    businessName: business.name,
    businessLines: [
      business.address,
      joinDetails([business.phone, business.email]),
      joinDetails([
        business.licenseNumber && `License no. ${business.licenseNumber}`,
        business.taxNumber && `${getTaxLabel(input)} no. ${business.taxNumber}`,
      ]),
    ].filter(Boolean),
    customerName: project.customerName,
    customerLines: [
      project.siteAddress,
      joinDetails([project.phone, project.email]),
      project.enclosureType !== 'other' && ENCLOSURE_TYPE_LABELS[project.enclosureType],
    ].filter(Boolean),
  };
  const partials = {
    body: input.bodyTemplate,
    customer: CUSTOMER_TEMPLATE,
    terms: TERMS_TEMPLATE,
    panelMap: PANEL_MAP_TEMPLATE,
  };
  return Mustache.render(LAYOUT_TEMPLATE, { ...view, ...input.bodyView }, partials);
}
