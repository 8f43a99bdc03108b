const REREAD_GAP_MS = 2000;

/**
 * A camera reports a code on every frame. The returned predicate is true for the first frame, and
 * again only after the code has been out of view for `REREAD_GAP_MS`.
 */
export const createCodeFilter = () => {
  const lastSeenAtByCode = new Map();

  return function isNewRead(code) {
    const lastSeenAt = lastSeenAtByCode.get(code) ?? -Infinity;
    lastSeenAtByCode.set(code, Date.now());
    return Date.now() - lastSeenAt >= REREAD_GAP_MS;
  };
};
