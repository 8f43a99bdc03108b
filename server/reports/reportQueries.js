import { DAY_MS, MINUTE_MS } from "@labpalam/rules";

const PERIOD_ORDERS =
  "orders INDEXED BY ordersForReports WHERE centerId = @centerId AND reportAt >= @startAt AND reportAt < @endAt";

const DELIVERY_FIGURES = `
  count(*) FILTER (WHERE status = 'delivered') AS delivered,
  avg(pickedUpAt - createdAt) FILTER (WHERE status = 'delivered') / ${MINUTE_MS} AS averagePickupMinutes`;

const OUTCOME_FIGURES = `${DELIVERY_FIGURES},
  count(*) FILTER (WHERE status = 'failed') AS failed,
  count(*) FILTER (WHERE slaMet) AS slaMetCount,
  avg(rating) AS averageRating`;

export const prepareReportQueries = (database) => ({
  getTotals: database.prepare(`
    SELECT count(*) AS total, ${OUTCOME_FIGURES}, count(*) FILTER (WHERE status = 'cancelled') AS cancelled,
      count(receivedAt) AS received, total(rejectedCount) AS rejectedSamples
    FROM ${PERIOD_ORDERS}`),
  listDays: database.prepare(`
    SELECT CAST((reportAt - @startAt) / ${DAY_MS} AS INTEGER) AS dayIndex, ${DELIVERY_FIGURES}
    FROM ${PERIOD_ORDERS} GROUP BY dayIndex`),
  listRiders: database.prepare(`
    SELECT riderId, (SELECT name FROM riders WHERE id = riderId) AS name, ${OUTCOME_FIGURES}
    FROM ${PERIOD_ORDERS} AND status IN ('delivered', 'failed')
    GROUP BY riderId ORDER BY delivered DESC, name`),
  listOrderNumbers: database
    .prepare(`SELECT number FROM ${PERIOD_ORDERS} ORDER BY reportAt, number`)
    .pluck(),
  getRiderTotals: database.prepare(`
    SELECT count(deliveredAt) AS completed,
      count(*) FILTER (WHERE deliveredAt >= @dayStartAt) AS completedToday,
      count(*) FILTER (WHERE deliveredAt >= @weekStartAt) AS completedThisWeek,
      count(*) FILTER (WHERE deliveredAt >= @monthStartAt) AS completedThisMonth,
      count(*) FILTER (WHERE slaMet) AS slaMetCount, avg(rating) AS ratingAvg, count(rating) AS ratingCount
    FROM orders WHERE riderId = @riderId`),
});
