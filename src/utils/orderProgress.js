const STEP_TIME_FIELDS = {
  requested: "createdAt",
  assigned: "assignedAt",
  picked_up: "pickedUpAt",
  delivered: "deliveredAt",
};

/**
 * Returns `{status, at}` for each step of `order`; `at` is null for a step still to come.
 * A cancelled or failed order ends with that status in place of the steps it never reached.
 */
export const getTimelineSteps = (order) => {
  const steps = Object.entries(STEP_TIME_FIELDS).map(([status, field]) => ({
    status,
    at: order[field],
  }));
  if (order.status in STEP_TIME_FIELDS) return steps;
  return [
    ...steps.filter((step) => step.at),
    { status: order.status, at: order.closedAt },
  ];
};

export const isAwaitingPickup = ({ status }) =>
  status === "requested" || status === "assigned";
