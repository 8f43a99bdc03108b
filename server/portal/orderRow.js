import { countSamples } from "@labpalam/rules";

/** An order record for a template. The batch code is omitted, so that no page can disclose it. */
export const getOrderRow = (orders, orderId) => {
  const { batchCode, ...order } = orders.findOrder(orderId);
  const lines = orders.listLines(orderId);
  return {
    ...order,
    lines,
    sampleCount: countSamples(lines),
    tempSensitive: lines.some((line) => line.tempSensitive),
  };
};
