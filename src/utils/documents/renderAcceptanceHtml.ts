import { formatCalendarDate, formatDate, formatTimestamp } from '../dates/formatDate';
import type { Locale } from '../model/locale';
import type { QuoteVersion } from '../model/quoteVersion';
import type { AcceptanceDetails } from '../quotes/acceptanceDraft';
import { formatOptionAmounts } from '../quotes/formatOptionAmounts';
import { getQuotedOption } from '../quotes/getQuotedOption';
import { formatQuoteIdentity } from '../quotes/quoteNumber';
import { formatSignaturePath, SIGNATURE_PAD } from '../quotes/signature';
import { renderDocument } from './renderDocument';

type AcceptanceContent = AcceptanceDetails & {
  quote: QuoteVersion;
  signedAt: string;
  signatureNotice: string;
  logoBase64: string | null;
};

const ACCEPTANCE_TEMPLATE = `
<div class="columns">
  {{> customer}}
  <div class="price-box"><div class="caption">Accepted total</div><div class="price">{{total}}</div></div>
</div>
<h2>What is accepted</h2>
{{#rows}}<div class="row"><div class="muted">{{label}}</div><div class="wide">{{value}}</div></div>{{/rows}}
{{> terms}}
<div class="block">
  <h2>Customer signature for {{quoteName}}, {{total}}</h2>
  <div class="columns">
    <div>
      <svg class="signature" viewBox="0 0 ${SIGNATURE_PAD.width} ${SIGNATURE_PAD.height}">
        <path d="{{signaturePath}}" fill="none" stroke="#0F1E26" stroke-width="${SIGNATURE_PAD.strokeWidth}"
          stroke-linecap="round" stroke-linejoin="round"/>
      </svg>
      <div class="strong">{{signerName}}</div>
      <div class="muted">Signed {{signedAt}}</div>
    </div>
    <p class="signature-notice paragraphs">{{signatureNotice}}</p>
  </div>
</div>`;

/** Every amount and term comes from the saved version, so later edits cannot change them. */
export function renderAcceptanceHtml(content: AcceptanceContent, locale: Locale): string {
  const { quote, optionIndex, signedAt } = content;
  const { snapshot } = quote;
  const option = getQuotedOption(snapshot, optionIndex);
  const { total, payments } = formatOptionAmounts(option, snapshot, locale);

  return renderDocument({
    title: 'Acceptance',
    titleLines: [formatQuoteIdentity(quote), formatDate(new Date(signedAt))],
    business: snapshot.business,
    project: snapshot.project,
    taxLabel: snapshot.pricing.taxLabel,
    logoBase64: content.logoBase64,
    bodyTemplate: ACCEPTANCE_TEMPLATE,
    bodyView: {
      total,
      quoteName: formatQuoteIdentity(quote),
      rows: [
        {
          label: 'Quote',
          value: `${formatQuoteIdentity(quote)}, issued ${formatCalendarDate(snapshot.issuedOn)}`,
        },
        {
          label: snapshot.options.length > 1 ? `Option ${optionIndex + 1}` : 'Work',
          value: option.name,
        },
        { label: 'Total', value: total },
        ...payments.map(({ label, amount }) => ({ label, value: amount })),
      ],
      warrantyText: snapshot.pricing.warrantyText,
      termsText: snapshot.termsText,
      signaturePath: formatSignaturePath(content.signatureStrokes),
      signerName: content.signerName,
      signedAt: formatTimestamp(signedAt),
      signatureNotice: content.signatureNotice,
    },
  });
}
