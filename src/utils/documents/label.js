import { formatBatchCode } from "@labpalam/rules";
import { toString as renderQrCode } from "qrcode";
import { i18n } from "../../services/i18n.js";
import { formatDateTime } from "../formatDate.js";
import { formatSampleSummary } from "../formatSamples.js";
import { html, Markup, renderDocument } from "./html.js";

// Within 100 × 150 mm and black only, for a thermal label printer as well as for A4.
const STYLES = `
  @page { margin: 4mm; }
  main { max-width: 100mm; padding: 3mm; border: 0.5mm solid; border-radius: 2mm; font-size: 9pt; line-height: 1.35; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 3mm; }
  h1 { font-size: 16pt; }
  svg { display: block; width: 50mm; height: 50mm; margin: 0 auto; }
  .code { margin-bottom: 2mm; font: bold 18pt monospace; text-align: center; }
  .flags { display: flex; flex-wrap: wrap; gap: 2mm; margin-bottom: 2mm; }
  .flags b { flex-grow: 1; padding: 1mm 2mm; border: 0.6mm solid; font-size: 10pt; text-align: center; text-transform: uppercase; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 1mm 0; border-top: 0.2mm solid; text-align: left; vertical-align: top; }
  th { width: 1%; padding-right: 3mm; font-weight: normal; white-space: nowrap; }
  td div { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; }
`;

const renderRow = (label, value) =>
  html`<tr>
    <th>${label}</th>
    <td><div>${value}</div></td>
  </tr>`;

/** Resolves to the HTML of the bag label for `order`. */
export const renderLabel = async (order) => {
  const title = i18n.t("orders:orderNumber", { number: order.number });
  // Level Q still fits the smallest symbol, and survives a creased or damp label.
  const qrSvg = await renderQrCode(order.batch.code, {
    type: "svg",
    errorCorrectionLevel: "Q",
  });
  const flags = [
    order.priority !== "routine" &&
      i18n.t(`orders:priorities.${order.priority}`),
    order.tempSensitive && i18n.t("orders:tempSensitive"),
  ].filter(Boolean);

  const body = html`<main>
    <header>
      <h1>${title}</h1>
      <b>LabPalam</b>
    </header>
    ${new Markup(qrSvg)}
    <p class="code">${formatBatchCode(order.batch.code)}</p>
    <p class="flags">${flags.map((flag) => html`<b>${flag}</b>`)}</p>
    <table>
      ${renderRow(i18n.t("orders:fields.from"), order.center.name)}
      ${renderRow(i18n.t("orders:fields.to"), html`<b>${order.hospital.name}</b>`)}
      ${renderRow(i18n.t("orders:sampleCount", { count: order.sampleCount }), formatSampleSummary(order.lines))}
      ${renderRow(i18n.t("orders:fields.ordered"), formatDateTime(order.createdAt))}
    </table>
  </main>`;

  return renderDocument({ title, styles: STYLES, body });
};
