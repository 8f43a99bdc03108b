import { i18n } from "../../services/i18n.js";
import { formatDateTime } from "../formatDate.js";
import { formatEntryDetails, formatEntryKind } from "../formatLedgerEntry.js";
import { EMPTY_VALUE } from "../formatNumber.js";
import {
  findReceiptLine,
  formatReceiptOutcome,
  formatReceivedCount,
} from "../formatReceipt.js";
import { formatSampleName } from "../formatSamples.js";
import { formatSite } from "../formatSite.js";

/**
 * @typedef {object} Table
 * @property {string} [title]
 * @property {{label: string, widthPercent: number}[]} columns
 * @property {string[][]} rows Plain text.
 */

const HASH_PREFIX_LENGTH = 12;

const joinParts = (parts) => parts.filter(Boolean).join(" · ");

const formatPosition = ({ lat, lng }) =>
  lat === null ? EMPTY_VALUE : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** `facts` are `[label, value]` pairs, set side by side. */
const createFactTable = (facts) => ({
  columns: facts.map(([label]) => ({
    label,
    widthPercent: 100 / facts.length,
  })),
  rows: [facts.map(([, value]) => value)],
});

const createLedgerTable = (title, entries) => ({
  title,
  columns: [
    { label: i18n.t("orders:record.time"), widthPercent: 19 },
    { label: i18n.t("orders:record.event"), widthPercent: 27 },
    { label: i18n.t("orders:record.actor"), widthPercent: 22 },
    { label: i18n.t("orders:record.position"), widthPercent: 17.5 },
    { label: i18n.t("orders:record.seal"), widthPercent: 14.5 },
  ],
  rows: entries.map((entry) => [
    formatDateTime(entry.at),
    joinParts([formatEntryKind(entry), formatEntryDetails(entry)]),
    entry.actorName,
    formatPosition(entry),
    entry.hash.slice(0, HASH_PREFIX_LENGTH),
  ]),
});

const formatLineReceipt = (receipt, line) => {
  if (!receipt) return i18n.t("orders:record.noReceipt");
  const receiptLine = findReceiptLine(receipt, line);
  return joinParts([
    formatReceivedCount(receiptLine, line),
    formatReceiptOutcome(receiptLine, line),
    receiptLine.note,
  ]);
};

const createSampleTable = ({ sampleCount, lines, receipt }) => ({
  title: i18n.t("orders:sampleCount", { count: sampleCount }),
  columns: [
    { label: i18n.t("orders:record.contents"), widthPercent: 46 },
    { label: i18n.t("orders:receipt.title"), widthPercent: 54 },
  ],
  rows: lines.map((line) => [
    joinParts([
      `${formatSampleName(line)} × ${line.quantity}`,
      line.tempSensitive && i18n.t("orders:tempSensitive"),
      line.barcodes.join(", "),
    ]),
    formatLineReceipt(receipt, line),
  ]),
});

/** @returns {Table[]} The content of the custody record. It omits the secret batch code. */
export const createCustodyTables = (order) => {
  const { rider } = order;
  const status = joinParts([
    i18n.t(`orders:status.${order.status}`),
    order.unaccounted && i18n.t("orders:alerts.unaccountedTitle"),
  ]);

  return [
    createFactTable([
      [i18n.t("orders:fields.from"), formatSite(order.center)],
      [i18n.t("orders:fields.to"), formatSite(order.hospital)],
      [
        i18n.t("orders:fields.rider"),
        rider ? `${rider.name}, ${rider.plate}` : EMPTY_VALUE,
      ],
    ]),
    createFactTable([
      [i18n.t("orders:fields.status"), status],
      [
        i18n.t("orders:fields.priority"),
        i18n.t(`orders:priorities.${order.priority}`),
      ],
      [i18n.t("orders:fields.deadline"), formatDateTime(order.deadlineAt)],
    ]),
    createLedgerTable(i18n.t("orders:ledger.custody"), order.custody),
    createLedgerTable(i18n.t("orders:ledger.activity"), order.activity),
    createSampleTable(order),
  ].filter((table) => table.rows.length > 0);
};
