import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@labpalam/rules";
import { generateToken } from "../../accounts/sessionService.js";
import { getSha256 } from "../../hashes.js";
import { prepareStaffQueries } from "./staffQueries.js";

// A fixed lifetime of one long shift. An idle timeout would never end a page that polls.
export const STAFF_SESSION_LIFETIME_MS = 14 * HOUR_MS;

/** Hospital staff and their portal sessions. Every `email` is already normalised by emailSchema. */
export const createStaffService = ({ database, clock, runTransaction }) => {
  const queries = prepareStaffQueries(database);

  const listMembers = () => queries.list.all();
  const findMember = (email) => queries.findByEmail.get(email);

  /** A member with a `hospitalId` has the role "desk", and one without has the role "coordinator". */
  const addMember = ({ email, name = email, networkId, hospitalId = null }) => {
    queries.insert.run({
      id: randomUUID(),
      email,
      name,
      networkId,
      hospitalId,
      now: clock.now(),
    });
    return findMember(email);
  };

  /** Returns whether the member existed. The member's sessions stop working at once. */
  const removeMember = (email) =>
    queries.markRemoved.run(clock.now(), email).changes > 0;

  const createSession = (staffId) =>
    runTransaction(() => {
      const token = generateToken();
      queries.deleteExpiredSessions.run(clock.now());
      queries.insertSession.run(
        getSha256(token),
        staffId,
        clock.now() + STAFF_SESSION_LIFETIME_MS,
      );
      return token;
    });

  /** Returns the token's member, or undefined. */
  const authenticateToken = (token) =>
    queries.findBySession.get(getSha256(token), clock.now());

  const revokeSession = (token) => queries.deleteSession.run(getSha256(token));

  return {
    listMembers,
    findMember,
    addMember,
    removeMember,
    createSession,
    authenticateToken,
    revokeSession,
  };
};
