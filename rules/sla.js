import { MINUTE_MS } from "./limits.js";

/** Times are epoch milliseconds. Routine and priority orders share the routine SLA. */
export const getSlaDeadline = (createdAt, priority, network) => {
  const slaMinutes =
    priority === "urgent"
      ? network.slaMinutesUrgent
      : network.slaMinutesRoutine;
  return createdAt + slaMinutes * MINUTE_MS;
};

export const isSlaMet = (deliveredAt, deadlineAt) => deliveredAt <= deadlineAt;

/** Accepts ISO strings or epoch milliseconds. An order with no estimate is not expected late. */
export const isExpectedLate = ({ expectedDeliveryAt, deadlineAt }) =>
  expectedDeliveryAt !== null &&
  new Date(expectedDeliveryAt) > new Date(deadlineAt);

export const getSlaPercent = (slaMetCount, deliveredCount) =>
  deliveredCount === 0 ? null : (100 * slaMetCount) / deliveredCount;
