import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@labpalam/rules";

const KIBIBYTE = 1024;

/** Transport limits. Those on sign-in codes are in signInCodeService.js, and those on fields in the rules. */
export const GUARD_LIMITS = {
  maxBodyBytes: 256 * KIBIBYTE,
  maxFieldErrors: 200,
  headersTimeoutMs: 20 * SECOND_MS,
  requestTimeoutMs: MINUTE_MS,
  // Longer than the ping interval, and than the 60 s for which nginx reuses a connection.
  keepAliveTimeoutMs: 75 * SECOND_MS,
  requestsPerAccount: { limit: 30_000, windowMs: MINUTE_MS },
  // A carrier can put every rider behind one address, so only routes with no token count by address.
  publicRequestsPerAddress: { limit: 15_000, windowMs: HOUR_MS },

  maxSocketMessageBytes: KIBIBYTE,
  maxSocketBufferedBytes: 1024 * KIBIBYTE,
  socketAuthTimeoutMs: 10 * SECOND_MS,
  socketHeartbeatIntervalMs: MINUTE_MS,
  maxSocketMessagesPerHeartbeat: 6000,
  maxUnauthenticatedSockets: 5000,
  maxSocketsPerAccount: 500,
};
