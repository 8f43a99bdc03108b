import { i18n } from "../../services/i18n.js";
import { formatDateTime } from "../formatDate.js";
import { formatEntryDetails, formatEntryKind } from "../formatLedgerEntry.js";
import { EMPTY_VALUE } from "../formatNumber.js";
import { html } from "./html.js";

// Refused scans are the only entries whose number is unbounded.
const MAX_LISTED_REFUSALS = 4;
const HASH_PREFIX_LENGTH = 12;

const formatPosition = ({ lat, lng }) =>
  lat === null ? EMPTY_VALUE : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const renderEntry = (entry) =>
  html`<tr>
    <td>${formatDateTime(entry.at)}</td>
    <td>
      <b>${formatEntryKind(entry)}</b>
      <div>${formatEntryDetails(entry)}</div>
    </td>
    <td>${entry.actorName}</td>
    <td>${formatPosition(entry)}</td>
    <td>
      <code>${entry.hash.slice(0, HASH_PREFIX_LENGTH)}</code>
    </td>
  </tr>`;

const renderTable = (title, entries) =>
  html`<h2>${title}</h2>
    <table>
      <tr>
        <th class="time">${i18n.t("orders:record.time")}</th>
        <th>${i18n.t("orders:record.event")}</th>
        <th>${i18n.t("orders:record.actor")}</th>
        <th class="position">${i18n.t("orders:record.position")}</th>
        <th class="seal">${i18n.t("orders:record.seal")}</th>
      </tr>
      ${entries.map(renderEntry)}
    </table>`;

export function renderLedgerSection({ custody, activity }) {
  const omittedEntries = activity
    .filter((entry) => entry.kind === "scan_refused")
    .slice(0, -MAX_LISTED_REFUSALS);
  const listedEntries = activity.filter(
    (entry) => !omittedEntries.includes(entry),
  );

  return [
    renderTable(i18n.t("orders:ledger.custody"), custody),
    activity.length > 0 &&
      renderTable(i18n.t("orders:ledger.activity"), listedEntries),
    omittedEntries.length > 0 &&
      html`<p>
        ${i18n.t("orders:record.entriesOmitted", { total: omittedEntries.length })}
      </p>`,
  ];
}
