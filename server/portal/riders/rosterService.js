import { getPageRange } from "../listQuery.js";
import { prepareRosterQueries } from "./rosterQueries.js";

export const VERIFICATION_STATUSES = [
  "pending",
  "verified",
  "suspended",
  "refused",
];

/** Returns `text` as a substring of an E.164 number, or null if it is not part of a phone number. */
const getPhoneDigits = (text) =>
  text.replace(/[\s-]/g, "").match(/^[+0]?(\d{3,})$/)?.[1] ?? null;

export const createRosterService = ({ database }) => {
  const queries = prepareRosterQueries(database);

  /** One page of the network's riders who match `q`. `status` defaults to the first that has any. */
  const getRoster = (networkId, query) => {
    const filter = {
      networkId,
      text: query.q,
      phoneDigits: getPhoneDigits(query.q),
    };
    const counts = new Map(queries.countByStatus.all(filter));
    const status =
      query.status ??
      VERIFICATION_STATUSES.find((candidate) => counts.has(candidate)) ??
      "pending";
    const range = getPageRange(query.page, counts.get(status) ?? 0);
    return {
      status,
      range,
      tabs: VERIFICATION_STATUSES.map((tabStatus) => ({
        status: tabStatus,
        count: counts.get(tabStatus) ?? 0,
      })),
      riders: queries.listByStatus.all({ ...filter, ...range, status }),
    };
  };

  return { getRoster };
};
