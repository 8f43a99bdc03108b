import { randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@labpalam/rules";
import { getSha256 } from "../hashes.js";
import { prepareSessionQueries } from "./sessionQueries.js";

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
// lastUsedAt is written at this resolution, so that most requests do not write it.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export const generateToken = () => randomBytes(32).toString("base64url");

export const createSessionService = ({
  database,
  clock,
  runTransaction,
  events,
}) => {
  const queries = prepareSessionQueries(database);

  const createSession = (userId) => {
    const token = generateToken();
    queries.insert.run(getSha256(token), userId, clock.now());
    return token;
  };

  /** Returns the token's user as `{id, role, centerId, riderId, tokenHash}`, or undefined. */
  const authenticateToken = (token) => {
    const now = clock.now();
    const user = queries.findUser.get(getSha256(token), now - IDLE_TIMEOUT_MS);
    if (user && now - user.lastUsedAt >= LAST_USED_RESOLUTION_MS)
      queries.updateLastUsedAt.run(now, user.tokenHash);
    return user;
  };

  const revokeSessions = (tokenHashes) =>
    runTransaction(() => {
      for (const tokenHash of tokenHashes) {
        const deviceToken = queries.findDeviceToken.get(tokenHash);
        const userId = queries.delete.get(tokenHash);
        events.emit("session.revoked", { userId, tokenHash, deviceToken });
      }
    });

  const listTokenHashes = (userId) => queries.listTokenHashes.all(userId);

  const purgeExpiredSessions = () =>
    revokeSessions(
      queries.listExpiredTokenHashes.all(clock.now() - IDLE_TIMEOUT_MS),
    );

  return {
    createSession,
    authenticateToken,
    revokeSessions,
    listTokenHashes,
    purgeExpiredSessions,
  };
};
