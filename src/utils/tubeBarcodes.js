import { barcodeSchema, isLiveStatus, LIMITS } from "@labpalam/rules";
import { i18n } from "../services/i18n.js";

const hasBarcode = (order, barcode) =>
  order.lines.some((line) => line.barcodes.includes(barcode));

const getRefusal = (barcode, { draft, lineIndex, openOrders }) => {
  if (hasBarcode(draft, barcode))
    return i18n.t("validation:barcodeRepeated", { barcode });
  const liveOrder = openOrders.find(
    (order) => isLiveStatus(order.status) && hasBarcode(order, barcode),
  );
  if (liveOrder)
    return i18n.t("errors:tube_in_use", {
      barcode,
      orderNumber: liveOrder.number,
    });
  if (draft.lines[lineIndex].barcodes.length >= LIMITS.maxQuantity)
    return i18n.t("orders:tubes.lineFull", LIMITS);
  return null;
};

const appendBarcode = (line, barcode) => {
  const barcodes = [...line.barcodes, barcode];
  const enteredQuantity = Number.isInteger(line.quantity) ? line.quantity : 0;
  return {
    ...line,
    barcodes,
    quantity: Math.max(enteredQuantity, barcodes.length),
  };
};

/**
 * Adds the tube `code` to line `lineIndex` of `draft`, raising the line's quantity to match.
 *
 * @returns {{draft: object, barcode: string} | {refusal: string}} `refusal` is text for the user.
 */
export const addTube = (code, { draft, lineIndex, openOrders }) => {
  const { data: barcode, error } = barcodeSchema.safeParse(code);
  if (error)
    return { refusal: i18n.t(`validation:${error.issues[0].message}`, LIMITS) };

  const refusal = getRefusal(barcode, { draft, lineIndex, openOrders });
  if (refusal) return { refusal };

  const lines = draft.lines.map((line, index) =>
    index === lineIndex ? appendBarcode(line, barcode) : line,
  );
  return { draft: { ...draft, lines }, barcode };
};
