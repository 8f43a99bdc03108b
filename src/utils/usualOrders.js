const getOrderSignature = ({ hospitalId, priority, lines }) =>
  JSON.stringify([
    hospitalId,
    priority,
    lines.map((line) => [line.type, line.otherLabel, line.tempSensitive]),
  ]);

/**
 * Groups `orders` (newest first) by hospital, priority and sample types, ignoring quantities.
 * Returns the newest order of each group, most frequent group first, then most recent.
 */
export const rankUsualOrders = (orders) => {
  const groups = new Map();
  for (const order of orders) {
    const signature = getOrderSignature(order);
    if (!groups.has(signature))
      groups.set(signature, { order, orderCount: 0, recencyRank: groups.size });
    groups.get(signature).orderCount += 1;
  }
  return Array.from(groups.values())
    .sort(
      (first, second) =>
        second.orderCount - first.orderCount ||
        first.recencyRank - second.recencyRank,
    )
    .map((group) => group.order);
};
