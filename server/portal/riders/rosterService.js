import { getPageRange } from "../listQuery.js";

export const VERIFICATION_STATUSES = [
  "pending",
  "verified",
  "suspended",
  "refused",
];

// ridersByVerification covers this filter. Deleting an account sets its phone to NULL.
const FROM_MATCHING_RIDERS = `
  FROM riders WHERE networkId = @networkId AND phone IS NOT NULL
    AND (@text = '' OR instr(lower(name), lower(@text)) OR instr(lower(plate), lower(@text)) OR instr(phone, @phoneDigits))`;

/** Returns `text` as a substring of an E.164 number, or null if it is not part of a phone number. */
const getPhoneDigits = (text) =>
  text.replace(/[\s-]/g, "").match(/^[+0]?(\d{3,})$/)?.[1] ?? null;

export const createRosterService = ({ database }) => {
  const countByStatus = database
    .prepare(
      `SELECT verificationStatus, count(*) ${FROM_MATCHING_RIDERS} GROUP BY verificationStatus`,
    )
    .raw();
  const listByStatus = database.prepare(`
    SELECT * ${FROM_MATCHING_RIDERS} AND verificationStatus = @status
    ORDER BY name COLLATE NOCASE LIMIT @limit OFFSET @offset`);

  /** One page of the network's riders who match `q`. `status` defaults to the first that has any. */
  const getRoster = (networkId, query) => {
    const filter = {
      networkId,
      text: query.q,
      phoneDigits: getPhoneDigits(query.q),
    };
    const counts = new Map(countByStatus.all(filter));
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
      riders: listByStatus.all({ ...filter, ...range, status }),
    };
  };

  return { getRoster };
};
