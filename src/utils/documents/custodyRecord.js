import { i18n } from "../../services/i18n.js";
import { formatDateTime } from "../formatDate.js";
import { EMPTY_VALUE } from "../formatNumber.js";
import { formatSite } from "../formatSite.js";
import { html, renderDocument } from "./html.js";
import { renderLedgerSection } from "./ledgerSection.js";
import { renderSampleSection } from "./sampleSection.js";

// A print view runs no script, so the font size that keeps the record on one page is chosen from
// the amount of text. A table row counts as ROW_WEIGHT characters.
const ROW_WEIGHT = 70;
const FONT_SIZES = [
  { maxWeight: 2800, points: 9.5 },
  { maxWeight: 4200, points: 8 },
  { maxWeight: 6000, points: 7 },
  { maxWeight: 8500, points: 6 },
  { maxWeight: Infinity, points: 5 },
];

const STYLES = `
  @page { margin: 12mm; }
  body { line-height: 1.35; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; padding-bottom: 0.5em; border-bottom: 2px solid #0071ce; }
  header b { color: #005aa6; font-size: 1.4em; white-space: nowrap; }
  h1 { font-size: 1.7em; }
  h2 { margin: 1.1em 0 0.2em; color: #005aa6; font-size: 1.15em; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 0.6em 1.5em; margin-top: 0.9em; }
  dt, th, footer { color: #555; font-size: 0.9em; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0.25em 0.9em 0.25em 0; border-bottom: 0.5px solid #aaa; text-align: left; vertical-align: top; }
  .time { width: 11.5em; }
  .position { width: 11em; }
  .seal, .quantity { width: 9.5em; }
  .sample { width: 32%; }
  p { margin-top: 0.4em; }
  footer { margin-top: 1.5em; }
`;

function getFontSize({ source }) {
  const textLength = source
    .replace(/<[^>]*>/g, "")
    .replace(/&[#\w]+;|\s+/g, " ").length;
  const rowCount = source.match(/<tr>/g).length;
  return FONT_SIZES.find(
    ({ maxWeight }) => textLength + rowCount * ROW_WEIGHT <= maxWeight,
  ).points;
}

const renderFact = (label, value) =>
  html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

function renderSummary(order) {
  const { rider } = order;
  return html`<dl>
      ${renderFact(i18n.t("orders:fields.from"), formatSite(order.center))}
      ${renderFact(i18n.t("orders:fields.to"), formatSite(order.hospital))}
      ${renderFact(i18n.t("orders:fields.rider"), rider ? `${rider.name}, ${rider.plate}` : EMPTY_VALUE)}
      ${renderFact(i18n.t("orders:fields.status"), i18n.t(`orders:status.${order.status}`))}
      ${renderFact(i18n.t("orders:fields.priority"), i18n.t(`orders:priorities.${order.priority}`))}
      ${renderFact(i18n.t("orders:fields.deadline"), formatDateTime(order.deadlineAt))}
    </dl>
    ${order.unaccounted && html`<p><b>${i18n.t("orders:alerts.unaccountedTitle")}</b></p>`}`;
}

/** Returns the HTML of the one-page custody record. It omits the secret batch code. */
export function renderCustodyRecord(order, generatedAt) {
  const title = `${i18n.t("orders:record.title")} · ${i18n.t("orders:orderNumber", { number: order.number })}`;
  const body = html`<header>
      <h1>${title}</h1>
      <b>LabPalam</b>
    </header>
    ${renderSummary(order)} ${renderLedgerSection(order)}
    ${renderSampleSection(order)}
    <footer>
      ${i18n.t("orders:record.footer", { time: formatDateTime(generatedAt) })}
    </footer>`;

  return renderDocument({
    title,
    styles: `${STYLES} body { font-size: ${getFontSize(body)}pt; }`,
    body,
  });
}
