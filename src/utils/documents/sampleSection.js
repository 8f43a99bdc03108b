import { i18n } from "../../services/i18n.js";
import { formatDateTime } from "../formatDate.js";
import {
  findReceiptLine,
  formatReceiptOutcome,
  formatReceivedCount,
} from "../formatReceipt.js";
import { formatSampleName } from "../formatSamples.js";
import { html } from "./html.js";

// An order can hold 1,980 barcodes. Beyond this many characters the record gives only their count.
const MAX_BARCODE_TEXT_LENGTH = 800;

function renderReceiptLine(receipt, line) {
  const receiptLine = findReceiptLine(receipt, line);
  const outcome = formatReceiptOutcome(receiptLine, line);
  return html`${formatReceivedCount(receiptLine, line)} ·
  ${receiptLine.outcome === "rejected" ? html`<b>${outcome}</b>` : outcome}
  ${receiptLine.note && `· ${receiptLine.note}`}`;
}

const renderLine = (line, receipt) =>
  html`<tr>
    <td>
      <b>${formatSampleName(line)}</b>
      ${line.tempSensitive && `· ${i18n.t("orders:tempSensitive")}`}
    </td>
    <td>${line.quantity}</td>
    <td>
      ${receipt ? renderReceiptLine(receipt, line) : i18n.t("orders:record.noReceipt")}
    </td>
  </tr>`;

function renderBarcodes(lines) {
  const barcodes = lines.flatMap((line) => line.barcodes);
  if (barcodes.length === 0) return null;

  const barcodeText = barcodes.join(", ");
  const isListed = barcodeText.length <= MAX_BARCODE_TEXT_LENGTH;
  return html`<p>
    <b>${i18n.t("orders:record.tubes")}:</b>
    ${isListed ? barcodeText : i18n.t("orders:record.tubesOmitted", { total: barcodes.length })}
  </p>`;
}

export const renderSampleSection = ({ sampleCount, lines, receipt }) =>
  html`<h2>${i18n.t("orders:sampleCount", { count: sampleCount })}</h2>
    <table>
      <tr>
        <th class="sample">${i18n.t("orders:form.sampleType")}</th>
        <th class="quantity">${i18n.t("orders:fields.quantity")}</th>
        <th>${i18n.t("orders:receipt.title")}</th>
      </tr>
      ${lines.map((line) => renderLine(line, receipt))}
    </table>
    ${receipt && html`<p>${i18n.t("orders:receipt.receivedBy", { name: receipt.receivedBy })} · ${formatDateTime(receipt.at)}</p>`}
    ${renderBarcodes(lines)}`;
