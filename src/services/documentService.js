import { device } from "../device/index.js";
import { renderCustodyRecord } from "../utils/documents/custodyRecord.js";
import { renderLabel } from "../utils/documents/label.js";
import { getServerNow } from "./serverClock.js";

export const printLabel = async (order) =>
  device.printer.printHtml(await renderLabel(order));

export const shareQrImage = (order, pngBase64) =>
  device.files.shareFile({
    fileName: `labpalam-order-${order.number}-qr.png`,
    mimeType: "image/png",
    content: pngBase64,
    encoding: "base64",
  });

export const printCustodyRecord = (order) =>
  device.printer.printHtml(renderCustodyRecord(order, getServerNow()));

export const shareCustodyRecord = (order) =>
  device.files.sharePdf({
    fileName: `labpalam-order-${order.number}-custody.pdf`,
    html: renderCustodyRecord(order, getServerNow()),
  });
