// ridersByVerification covers this filter. Deleting an account sets its phone to NULL.
const FROM_MATCHING_RIDERS = `
  FROM riders WHERE networkId = @networkId AND phone IS NOT NULL
    AND (@text = '' OR instr(lower(name), lower(@text)) OR instr(lower(plate), lower(@text)) OR instr(phone, @phoneDigits))`;

export const prepareRosterQueries = (database) => ({
  countByStatus: database
    .prepare(
      `SELECT verificationStatus, count(*) ${FROM_MATCHING_RIDERS} GROUP BY verificationStatus`,
    )
    .raw(),
  listByStatus: database.prepare(`
    SELECT * ${FROM_MATCHING_RIDERS} AND verificationStatus = @status
    ORDER BY name COLLATE NOCASE LIMIT @limit OFFSET @offset`),
});
