import { listRejections } from "@labpalam/rules";
import { i18n } from "../services/i18n.js";

export const findReceiptLine = (receipt, line) =>
  receipt.lines.find(({ lineId }) => lineId === line.id);

export const formatReceivedCount = ({ receivedCount }, { quantity }) =>
  i18n.t("orders:receipt.receivedCount", { receivedCount, quantity });

const formatRejection = ({ count, reason }) =>
  i18n.t("orders:receipt.rejected", {
    rejectedCount: count,
    reason: i18n.t(`orders:receipt.reasons.${reason}`),
  });

export const formatReceiptOutcome = (receiptLine, line) =>
  receiptLine.outcome === "rejected"
    ? listRejections(line, receiptLine).map(formatRejection).join("; ")
    : i18n.t(`orders:receipt.outcomes.${receiptLine.outcome}`);
