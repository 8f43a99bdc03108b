const NEXT_STATUSES = {
  requested: ["assigned", "cancelled"],
  assigned: ["picked_up", "cancelled", "failed"],
  picked_up: ["delivered", "failed"],
  delivered: [],
  cancelled: [],
  failed: [],
};

export const ORDER_STATUSES = Object.keys(NEXT_STATUSES);

export const canTransition = (fromStatus, toStatus) =>
  NEXT_STATUSES[fromStatus].includes(toStatus);

export const isLiveStatus = (status) => NEXT_STATUSES[status].length > 0;

/** True while a rider holds the job. Only then are phones and the rider's position shared. */
export const isTrackedStatus = (status) =>
  status === "assigned" || status === "picked_up";

/** Open orders stay on both Home screens. */
export const isOpenOrder = (order) =>
  isLiveStatus(order.status) || order.unaccounted;
