import { isTrackedStatus } from "@labpalam/rules";
import { create } from "zustand";
import { addSignOutListener } from "./sessionStore.js";

/**
 * The latest `rider.position` event of each order, keyed by order id. It is kept outside the query
 * cache so that a ping re-renders only the components that call useLiveOrder.
 */
export const usePositionStore = create(() => ({}));

// A null `otherTime` is the epoch, which no time precedes.
const isBefore = (time, otherTime = null) =>
  new Date(time) < new Date(otherTime);

export const storePosition = (position) => {
  const previous = usePositionStore.getState()[position.orderId];
  if (isBefore(position.at, previous?.at)) return;
  // Only some events carry an estimate; the others keep the previous one.
  const estimate = position.estimate ?? previous?.estimate;
  usePositionStore.setState({ [position.orderId]: { ...position, estimate } });
};

/** Removes the stored position of `order` unless it is later than the fix that `order` carries. */
export const removeSupersededPosition = (order) => {
  const { [order.id]: position, ...otherPositions } =
    usePositionStore.getState();
  if (!position) return;
  const isLatest =
    isTrackedStatus(order.status) &&
    isBefore(order.rider.lastFixAt, position.at);
  if (!isLatest) usePositionStore.setState(otherPositions, true);
};

export const mergePosition = (order, position) => {
  if (
    !position ||
    !isTrackedStatus(order.status) ||
    isBefore(position.at, order.rider.lastFixAt)
  )
    return order;
  return {
    ...order,
    ...position.estimate,
    etaMinutes: position.etaMinutes,
    rider: {
      ...order.rider,
      lastLat: position.lat,
      lastLng: position.lng,
      lastFixAt: position.at,
    },
  };
};

addSignOutListener(() => usePositionStore.setState({}, true));
