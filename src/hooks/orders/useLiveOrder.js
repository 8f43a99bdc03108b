import { useMemo } from "react";
import { mergePosition, usePositionStore } from "../../stores/positionStore.js";

/** Returns `order` with the rider's latest position and estimate. The caller re-renders per ping. */
export const useLiveOrder = (order) => {
  const position = usePositionStore((positions) => positions[order.id]);
  return useMemo(() => mergePosition(order, position), [order, position]);
};
