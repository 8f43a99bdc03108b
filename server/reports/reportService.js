import {
  DAY_MS,
  getPeriodRange,
  getSlaPercent,
  toColomboDate,
} from "@labpalam/rules";
import { formatCsvHeader, formatCsvRows } from "./orderCsv.js";
import { prepareReportQueries } from "./reportQueries.js";

const addSlaPercent = (figures) => ({
  ...figures,
  slaPercent: getSlaPercent(figures.slaMetCount, figures.delivered),
});

export const createReportService = ({ database, clock, ledger, orders }) => {
  const queries = prepareReportQueries(database);

  /** `from` and `to` are the period's first and last Colombo dates. `date` defaults to today. */
  const resolvePeriod = ({ period, date = toColomboDate(clock.now()) }) => {
    const { startAt, endAt } = getPeriodRange(period, date);
    return {
      period,
      startAt,
      endAt,
      from: toColomboDate(startAt),
      to: toColomboDate(endAt - 1),
    };
  };

  const listDays = (range) => {
    const figuresByDayIndex = new Map(
      queries.listDays.all(range).map((day) => [day.dayIndex, day]),
    );
    return Array.from(
      { length: (range.endAt - range.startAt) / DAY_MS },
      (_, dayIndex) => {
        const { delivered = 0, averagePickupMinutes = null } =
          figuresByDayIndex.get(dayIndex) ?? {};
        return {
          date: toColomboDate(range.startAt + dayIndex * DAY_MS),
          delivered,
          averagePickupMinutes,
        };
      },
    );
  };

  const getReport = (centerId, { period, from, to, startAt, endAt }) => {
    const range = { centerId, startAt, endAt };
    return {
      period,
      from,
      to,
      ...addSlaPercent(queries.getTotals.get(range)),
      days: listDays(range),
      riders: queries.listRiders.all(range).map(addSlaPercent),
    };
  };

  const readExportedOrder = (orderNumber) => {
    const order = orders.findOrderByNumber(orderNumber);
    const receipt =
      order.receivedAt === null
        ? undefined
        : ledger.findEntry(order.batchId, "lab_received");
    return { order, lines: orders.listLines(order.id), receipt };
  };

  /** Yields the CSV in pieces. The rows are chosen first, so a delivery during the export repeats none. */
  function* generateCsv(centerId, { startAt, endAt }, rowsPerChunk) {
    const orderNumbers = queries.listOrderNumbers.all({
      centerId,
      startAt,
      endAt,
    });
    yield formatCsvHeader();
    for (
      let startIndex = 0;
      startIndex < orderNumbers.length;
      startIndex += rowsPerChunk
    ) {
      yield formatCsvRows(
        orderNumbers
          .slice(startIndex, startIndex + rowsPerChunk)
          .map(readExportedOrder),
      );
    }
  }

  const getRiderStats = (riderId) => {
    const getStartAt = (period) => resolvePeriod({ period }).startAt;
    const { slaMetCount, ...totals } = queries.getRiderTotals.get({
      riderId,
      dayStartAt: getStartAt("day"),
      weekStartAt: getStartAt("week"),
      monthStartAt: getStartAt("month"),
    });
    return {
      ...totals,
      slaPercent: getSlaPercent(slaMetCount, totals.completed),
    };
  };

  return { resolvePeriod, getReport, generateCsv, getRiderStats };
};
