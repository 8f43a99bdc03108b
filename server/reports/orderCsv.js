import {
  countSamples,
  formatColomboDateTime,
  listRejections,
  MINUTE_MS,
} from "@labpalam/rules";
import { stringify } from "csv-stringify/sync";

// With a CRLF delimiter, csv-stringify would leave a field that holds a lone LF or CR unquoted.
const CSV_OPTIONS = {
  record_delimiter: "windows",
  quoted_match: /[\r\n]/,
  escape_formulas: true,
};

const formatTime = (epochMs) =>
  epochMs === null ? null : formatColomboDateTime(epochMs);
const formatFlag = (flag) => (flag ? "yes" : "no");
const formatSample = (line, count) =>
  `${count} ${line.otherLabel ?? line.type}`;

const getPickupMinutes = ({ createdAt, pickedUpAt }) =>
  pickedUpAt === null
    ? null
    : Number(((pickedUpAt - createdAt) / MINUTE_MS).toFixed(4));

const formatRejections = ({ lines, receipt }) =>
  receipt?.details.lines
    .flatMap((receiptLine) => {
      const line = lines.find(({ id }) => id === receiptLine.lineId);
      return listRejections(line, receiptLine).map(
        ({ count, reason }) => `${formatSample(line, count)}: ${reason}`,
      );
    })
    .join("; ");

// Each column's value, from `{order, lines, receipt}`. A batch code is a secret and is never exported.
const COLUMNS = {
  "Order number": ({ order }) => order.number,
  Status: ({ order }) => order.status,
  Priority: ({ order }) => order.priority,
  Hospital: ({ order }) => order.hospitalName,
  Rider: ({ order }) => order.riderName,
  "Sample count": ({ lines }) => countSamples(lines),
  Samples: ({ lines }) =>
    lines.map((line) => formatSample(line, line.quantity)).join("; "),
  "Temperature-sensitive": ({ lines }) =>
    formatFlag(lines.some((line) => line.tempSensitive)),
  "Created (Colombo time)": ({ order }) => formatTime(order.createdAt),
  Assigned: ({ order }) => formatTime(order.assignedAt),
  "Picked up": ({ order }) => formatTime(order.pickedUpAt),
  Delivered: ({ order }) => formatTime(order.deliveredAt),
  "SLA deadline": ({ order }) => formatTime(order.deadlineAt),
  "SLA met": ({ order }) =>
    order.slaMet === null ? null : formatFlag(order.slaMet),
  "Pickup minutes": ({ order }) => getPickupMinutes(order),
  Rating: ({ order }) => order.rating,
  "Pickup note": ({ order }) => order.pickupNote,
  "Failure reason": ({ order }) => order.failureReason,
  "Bag outcome": ({ order }) => order.bagStatus,
  "Received by lab": ({ order }) => formatTime(order.receivedAt),
  "Received by": ({ receipt }) => receipt?.actorName,
  "Rejected samples": ({ order }) => order.rejectedCount,
  Rejections: formatRejections,
};
const VALUE_GETTERS = Object.values(COLUMNS);

export const formatCsvHeader = () =>
  stringify([Object.keys(COLUMNS)], { ...CSV_OPTIONS, bom: true });

export const formatCsvRows = (exportedOrders) =>
  stringify(
    exportedOrders.map((exportedOrder) =>
      VALUE_GETTERS.map((getValue) => getValue(exportedOrder)),
    ),
    CSV_OPTIONS,
  );
