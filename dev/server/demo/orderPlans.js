import {
  DAY_MS,
  getPeriodRange,
  HOUR_MS,
  MINUTE_MS,
  toColomboDate,
} from "@labpalam/rules";
import { COLOMBO_CENTER, KANDY_LAB, RIDERS } from "./demoUsers.js";

/**
 * @typedef {object} OrderPlan
 * @property {object} center From demoUsers.js, like `rider`.
 * @property {object} rider
 * @property {number} hospitalIndex In the center's network.
 * @property {object} draft The order's priority, lines and pickup note.
 * @property {number} createdAt
 * @property {number} pickupMinutes
 * @property {number} [tripMinutes] Defaults to the route's estimate.
 * @property {"cancelled" | "failed" | "delivered" | "received" | "rejected"} outcome The last step.
 * @property {number} [rating]
 */

const DRAFTS = [
  {
    priority: "routine",
    lines: [
      { type: "blood", quantity: 12 },
      { type: "urine", quantity: 4 },
    ],
  },
  {
    priority: "urgent",
    pickupNote: "The bag is in the fridge behind the front desk",
    lines: [
      { type: "blood", quantity: 2 },
      {
        type: "tissue",
        quantity: 1,
        tempSensitive: true,
        handling: "Keep at 2–8 °C",
      },
    ],
  },
  { priority: "routine", lines: [{ type: "blood", quantity: 8 }] },
  {
    priority: "priority",
    lines: [
      { type: "swab", quantity: 5, handling: "Keep upright" },
      { type: "stool", quantity: 2 },
    ],
  },
  {
    priority: "routine",
    lines: [
      { type: "blood", quantity: 6 },
      { type: "other", otherLabel: "Sputum", quantity: 1 },
    ],
  },
];

// The lists' lengths share few factors, so that cycling through them varies the combinations.
const DAILY_ORDER_COUNTS = [3, 2, 4, 3, 1, 2, 4, 2];
const HISTORY_RIDERS = [RIDERS.nimal, RIDERS.kavitha, RIDERS.rizwan];
const HOSPITAL_INDEXES = [0, 1, 0, 2];
const PICKUP_MINUTES = [11, 17, 9, 21, 14, 12, 19];
const RATINGS = [5, 5, 4, 5, 5, 5, 4, 5, 4, 5, 5];
const LATE_PICKUP = { pickupMinutes: 58, tripMinutes: 41, rating: 3 };
const INCIDENTS = [
  LATE_PICKUP,
  { outcome: "rejected" },
  { outcome: "failed" },
  LATE_PICKUP,
  { outcome: "cancelled" },
];
const ORDERS_PER_INCIDENT = 7;
const ORDER_HOURS = [8.2, 10.7, 14.1, 19.6];
const HISTORY_DAY_COUNT = 31;

const getCyclicItem = (items, index) => items[index % items.length];

/** Newest first. The last three hours are left free, so that every order has finished by `now`. */
const listCreationTimes = (now) => {
  const { startAt: todayStartAt } = getPeriodRange("day", toColomboDate(now));
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) =>
    ORDER_HOURS.slice(0, getCyclicItem(DAILY_ORDER_COUNTS, daysAgo))
      .map(
        (hour) => todayStartAt - daysAgo * DAY_MS + Math.round(hour * HOUR_MS),
      )
      .reverse(),
  )
    .flat()
    .filter((createdAt) => createdAt < now - 3 * HOUR_MS);
};

const planColomboOrders = (now) => {
  const [latestPlan, ...earlierPlans] = listCreationTimes(now).map(
    (createdAt, index) => ({
      center: COLOMBO_CENTER,
      rider: getCyclicItem(HISTORY_RIDERS, index),
      hospitalIndex: getCyclicItem(HOSPITAL_INDEXES, index),
      draft: getCyclicItem(DRAFTS, index),
      createdAt,
      pickupMinutes: getCyclicItem(PICKUP_MINUTES, index),
      outcome: "received",
      rating: getCyclicItem(RATINGS, index),
      ...(index % ORDERS_PER_INCIDENT === 2 &&
        getCyclicItem(INCIDENTS, Math.floor(index / ORDERS_PER_INCIDENT))),
    }),
  );
  // This rider has one rating, of 5, so rating the unrated delivery visibly moves the average.
  const ratedPlan = { ...latestPlan, rider: RIDERS.amaya, rating: 5 };
  const unratedPlan = {
    ...ratedPlan,
    draft: DRAFTS[1],
    createdAt: now - 40 * MINUTE_MS,
    tripMinutes: 14,
    outcome: "delivered",
    rating: undefined,
  };
  return [unratedPlan, ratedPlan, ...earlierPlans];
};

/** A report counts an order by its delivery time, so early on a Monday these are created on Sunday. */
const planKandyOrders = (now) => {
  const { startAt: weekStartAt } = getPeriodRange("week", toColomboDate(now));
  const tripMinutes = 18;
  const plans = [
    { draft: DRAFTS[0], pickupMinutes: 10, rating: 5 },
    // Urgent, and 3 minutes over its SLA of 45.
    { draft: DRAFTS[1], pickupMinutes: 30, rating: 3 },
    { draft: DRAFTS[2], pickupMinutes: 20, rating: 4 },
  ];
  return plans.map((plan, index) => {
    const deliveredAt =
      weekStartAt +
      Math.floor(((now - weekStartAt) * (index + 1)) / (plans.length + 1));
    return {
      ...plan,
      center: KANDY_LAB,
      rider: RIDERS.suresh,
      hospitalIndex: 0,
      createdAt: deliveredAt - (plan.pickupMinutes + tripMinutes) * MINUTE_MS,
      tripMinutes,
      outcome: "delivered",
    };
  });
};

/** @returns {OrderPlan[]} Oldest first. */
export const planDemoOrders = (now) =>
  [...planColomboOrders(now), ...planKandyOrders(now)].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
