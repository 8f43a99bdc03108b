import { i18n } from "../../services/i18n.js";
import { formatDateTime } from "../formatDate.js";
import { createCustodyTables } from "./custodyTables.js";
import { html, renderDocument } from "./html.js";
import { findFittingFontSize, MIN_FONT_SIZE } from "./pageFit.js";

const MAX_ABRIDGED_REFUSALS = 3;

const STYLES = `
  @page { margin: 12mm; }
  body { line-height: 1.3; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; padding-bottom: 0.5em; border-bottom: 2px solid #0071ce; }
  header b { color: #005aa6; font-size: 1.4em; white-space: nowrap; }
  h1 { font-size: 1.7em; }
  h2 { padding-top: 0.4em; color: #005aa6; font-size: 1.2em; }
  section, footer { margin-top: 0.8em; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0.18em 0.8em 0.18em 0; text-align: left; vertical-align: top; }
  h2 + table td { border-top: 0.5px solid #aaa; }
  th, footer { color: #555; font-weight: normal; }
`;

const ABRIDGED_STYLES = `
  td div { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
`;

const renderTable = ({ title, columns, rows }) =>
  html`<section>
    ${title && html`<h2>${title}</h2>`}
    <table>
      <tr>
        ${columns.map(({ label, widthPercent }) => html`<th style="width: ${widthPercent}%">${label}</th> `)}
      </tr>
      ${rows.map(
        (row) =>
          html`<tr>
            ${row.map((text) => html`<td><div>${text}</div></td> `)}
          </tr>`,
      )}
    </table>
  </section>`;

// Refused scans are the only entries whose number is unbounded.
const omitEarlyRefusals = (order) => {
  const earlyRefusals = order.activity
    .filter((entry) => entry.kind === "scan_refused")
    .slice(0, -MAX_ABRIDGED_REFUSALS);
  return {
    ...order,
    activity: order.activity.filter((entry) => !earlyRefusals.includes(entry)),
  };
};

/** Returns the HTML of a one-page record. One that no font size can fit is abridged, and says so. */
export const renderCustodyRecord = (order, generatedAt) => {
  const fontSize = findFittingFontSize(createCustodyTables(order));
  const isAbridged = fontSize === undefined;
  const tables = createCustodyTables(
    isAbridged ? omitEarlyRefusals(order) : order,
  );
  const title = `${i18n.t("orders:record.title")} · ${i18n.t("orders:orderNumber", { number: order.number })}`;

  return renderDocument({
    title,
    styles: `${STYLES} body { font-size: ${fontSize ?? MIN_FONT_SIZE}pt; } ${isAbridged ? ABRIDGED_STYLES : ""}`,
    body: html`<header>
        <h1>${title}</h1>
        <b>LabPalam</b>
      </header>
      ${tables.map(renderTable)}
      <footer>
        ${isAbridged && html`<b>${i18n.t("orders:record.abridged")}</b>`}
        ${i18n.t("orders:record.footer", { time: formatDateTime(generatedAt) })}
      </footer>`,
  });
};
