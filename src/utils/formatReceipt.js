import { i18n } from "../services/i18n.js";

export const findReceiptLine = (receipt, line) =>
  receipt.lines.find(({ lineId }) => lineId === line.id);

export const formatReceivedCount = ({ receivedCount }, { quantity }) =>
  i18n.t("orders:receipt.receivedCount", { receivedCount, quantity });

export const formatReceiptOutcome = ({ outcome, rejectedCount, reason }) =>
  outcome === "rejected"
    ? i18n.t("orders:receipt.rejected", {
        rejectedCount,
        reason: i18n.t(`orders:receipt.reasons.${reason}`),
      })
    : i18n.t(`orders:receipt.outcomes.${outcome}`);
