// iOS prints no backgrounds and splits table rows, so the layout uses borders and flex rows.
export const DOCUMENT_STYLES = `
* { box-sizing: border-box; margin: 0; }
body { font: 10pt/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: #0F1E26;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-text-size-adjust: none; orphans: 1; widows: 1; }
h1 { font-size: 22pt; line-height: 1.15; color: #08566F; }
h2 { margin: 16pt 0 5pt; font-size: 12pt; color: #08566F; break-after: avoid; page-break-after: avoid; }
h3 { margin: 8pt 0 3pt; font-size: 10pt; break-after: avoid; page-break-after: avoid; }
svg { display: block; max-width: 100%; height: auto; }

.block, .row, .columns { break-inside: avoid; page-break-inside: avoid; }
.columns { display: flex; gap: 18pt; }
.columns > * { flex: 1; min-width: 0; }
.right { text-align: right; }
.muted { color: #43545E; }
.strong { font-weight: 700; }
.name { font-size: 13pt; font-weight: 700; }
.caption { font-size: 8pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; color: #43545E; }
.paragraphs { white-space: pre-wrap; }

.letterhead { margin-bottom: 14pt; padding-bottom: 12pt; border-bottom: 2pt solid #08566F; }
.letterhead > :first-child { flex: 1.6; }
.logo { display: block; max-width: 170pt; max-height: 54pt; margin-bottom: 6pt; }
.price-box { align-self: flex-start; padding: 9pt 12pt; border: 1.5pt solid #08566F; border-radius: 7pt; }
.price-box .row:last-child { border: 0; }
.price { font-size: 22pt; font-weight: 700; line-height: 1.2; }

.row { display: flex; gap: 10pt; padding: 4pt 0; border-bottom: 0.5pt solid #CBD5DB; }
.row > * { flex: 1; min-width: 0; }
.row > .wide { flex: 2.6; }
.row > .medium { flex: 1.7; }
.row > .narrow { flex: 0.4; }
.row > .amount { flex: none; }
.row.caption { border-color: #43545E; }
.totals { width: 55%; margin-left: auto; }
.row.total { font-size: 12pt; font-weight: 700; border-top: 1pt solid #0F1E26; }

.map { display: inline-block; max-width: 100%; margin-right: 10pt; vertical-align: top; }
.map text { font-weight: 700; text-anchor: middle; }
.legend { display: flex; gap: 5pt; align-items: center; }
.legend span { margin-right: 9pt; }
.photo { margin-bottom: 10pt; }
.photo img { display: block; max-width: 100%; max-height: 190pt; margin-bottom: 3pt; border-radius: 4pt; }

.notice { margin-top: 6pt; padding: 4pt 8pt; border-left: 3pt solid #6B4200; }
.strip { display: flex; border: 0.75pt dashed #74868F; }
.piece { display: flex; flex-direction: column; justify-content: center; min-height: 30pt;
  padding: 2pt 0; border: 1pt solid #08566F; text-align: center; }
.signature { width: 190pt; margin-bottom: 3pt; border-bottom: 1pt solid #0F1E26; }
.signature-notice { font-size: 12pt; font-weight: 700; }
`;
