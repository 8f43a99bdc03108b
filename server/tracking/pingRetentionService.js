import { DAY_MS } from "@labpalam/rules";
import { preparePingRetentionQueries } from "./pingRetentionQueries.js";

const RETENTION_MS = 30 * DAY_MS;
const PURGE_CHUNK_ROWS = 1000;
const ERASURE_SCAN_ROWS = 50_000;

/** Deletes pings in small chunks, so that no call stalls the server. */
export const createPingRetentionService = ({
  database,
  clock,
  runTransaction,
  events,
}) => {
  const queries = preparePingRetentionQueries(database);

  const purgeExpiredPings = () =>
    queries.purgeChunk.run(clock.now() - RETENTION_MS, PURGE_CHUNK_ROWS);

  /** locationPings has no index by rider, so erasing a deleted rider's pings scans it chunk by chunk. */
  const eraseDeletedRiderPings = () => {
    const startAt = queries.findErasureStart.get();
    if (startAt === null) return;
    const endAt =
      queries.findChunkEnd.get(startAt, ERASURE_SCAN_ROWS) ?? clock.now();
    runTransaction(() => {
      queries.eraseChunk.run({ startAt, endAt });
      queries.advanceErasures.run({ startAt, endAt });
      queries.deleteFinishedErasures.run();
    });
  };

  events.on("rider.deleted", eraseDeletedRiderPings);

  return { purgeExpiredPings, eraseDeletedRiderPings };
};
