import { pipeline } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";
import { reportSchema } from "@labpalam/rules";

const EXPORT_ROWS_PER_CHUNK = 25;

/** Lets other requests run between chunks, even when the client reads without backpressure. */
async function* interleaveChunks(chunks) {
  for (const chunk of chunks) {
    yield chunk;
    await setImmediate();
  }
}

export const createReportRoutes = ({ reports }) => [
  {
    method: "get",
    path: "/reports",
    summary:
      "Get the figures of the Colombo day, week or month that contains date",
    access: "center",
    query: reportSchema,
    handle: ({ user, query }) =>
      reports.getReport(user.centerId, reports.resolvePeriod(query)),
  },
  {
    method: "get",
    path: "/reports/export",
    summary: "Export the period's orders as CSV, one row each",
    access: "center",
    query: reportSchema,
    handle: ({ user, query, response }) => {
      const period = reports.resolvePeriod(query);
      response.attachment(`labpalam-${period.period}-${period.from}.csv`);
      return pipeline(
        interleaveChunks(
          reports.generateCsv(user.centerId, period, EXPORT_ROWS_PER_CHUNK),
        ),
        response,
      );
    },
  },
  {
    method: "get",
    path: "/rider/stats",
    summary: "Get the rider's completed jobs, SLA compliance and rating",
    access: "rider",
    handle: ({ user }) => reports.getRiderStats(user.riderId),
  },
];
