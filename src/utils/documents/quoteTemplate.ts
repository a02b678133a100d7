const PRICE_BOX = `
<div class="price-box">
  {{^hasOptions}}
  <div class="caption">Total</div>
  <div class="price">{{options.0.total}}</div>
  {{#options.0.payments}}<div class="muted">{{label}}: {{amount}}</div>{{/options.0.payments}}
  {{/hasOptions}}
  {{#hasOptions}}
  <div class="caption">Choose one option</div>
  {{#options}}
  <div class="row">
    <div><div class="strong">Option {{number}}</div>{{name}}</div><div class="amount name">{{total}}</div>
  </div>
  {{/options}}
  {{/hasOptions}}
</div>`;

const TOTAL_ROWS = `
<div class="row total"><div>Total</div><div class="amount">{{total}}</div></div>
{{#inclusionNote}}<div class="row muted">{{.}}</div>{{/inclusionNote}}
{{#payments}}<div class="row"><div>{{label}}</div><div class="amount">{{amount}}</div></div>{{/payments}}`;

const ITEMIZED_OPTION = `
<div class="row caption">
  <div class="wide">Item</div><div class="right">Quantity</div><div class="right">Price</div><div class="right">Amount</div>
</div>
{{#lines}}
<div class="row line">
  <div class="wide">{{label}}{{#detail}}<div class="muted">{{.}}</div>{{/detail}}</div>
  <div class="right">{{quantity}}</div><div class="right">{{unitPrice}}</div><div class="right">{{amount}}</div>
</div>
{{/lines}}
<div class="totals block">
  <div class="row"><div>Subtotal</div><div class="amount">{{subtotal}}</div></div>
  {{#discount}}<div class="row"><div>{{label}}</div><div class="amount">−{{amount}}</div></div>{{/discount}}
  {{#tax}}<div class="row"><div>{{label}}</div><div class="amount">{{amount}}</div></div>{{/tax}}
  ${TOTAL_ROWS}
</div>`;

const SUMMARY_OPTION = `
{{#scopeItems}}<div class="row">{{.}}</div>{{/scopeItems}}
<div class="totals block">${TOTAL_ROWS}</div>`;

const PANEL_SCHEDULE = `
{{#scheduleTables}}
<div class="block">
  <h2>Panel schedule{{^isFirst}}, continued{{/isFirst}}</h2>
  <div class="row caption">
    <div class="medium">Panels</div><div class="narrow">Qty</div><div>Type</div>
    <div class="wide">Size</div><div>Condition</div><div class="wide">Work</div>
  </div>
  {{#items}}
  <div class="row">
    <div class="medium strong">{{labels}}</div><div class="narrow">{{count}}</div><div>{{type}}</div>
    <div class="wide">{{size}}</div><div>{{condition}}</div><div class="wide">{{work}}</div>
  </div>
  {{/items}}
</div>
{{/scheduleTables}}`;

const PHOTOS = `
{{#photoRows}}
<div class="block">
  {{#isFirst}}<h2>Site photos</h2>{{/isFirst}}
  <div class="columns">
    {{#items}}
    <div class="photo">
      <img alt="" src="data:image/jpeg;base64,{{{base64}}}">
      <span class="strong">{{panelLabel}}</span> {{caption}}
    </div>
    {{/items}}
    {{^items.1}}<div></div>{{/items.1}}
  </div>
</div>
{{/photoRows}}`;

export const QUOTE_TEMPLATE = `
<div class="columns">{{> customer}}${PRICE_BOX}</div>
{{#options}}
<div{{#hasOptions}} class="block"{{/hasOptions}}>
  <h2>{{#hasOptions}}Option {{number}}: {{name}}{{/hasOptions}}{{^hasOptions}}Work and price{{/hasOptions}}</h2>
  {{#isItemized}}${ITEMIZED_OPTION}{{/isItemized}}
  {{^isItemized}}${SUMMARY_OPTION}{{/isItemized}}
</div>
{{/options}}
{{> panelMap}}
${PANEL_SCHEDULE}
${PHOTOS}
{{> terms}}`;
