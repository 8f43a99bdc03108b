import { LIMITS } from "@labpalam/rules";
import { z } from "zod";

export const PAGE_SIZE = 25;

/** The query string of a searchable, paged list. An invalid value falls back to its default. */
export const listQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .overwrite((text) => text.slice(0, LIMITS.maxSearchLength))
    .catch(""),
  page: z.coerce.number().int().min(1).catch(1),
});

/** Clamps `requestedPage`, because a live list can shrink while its last page is open. */
export const getPageRange = (requestedPage, totalCount, limit = PAGE_SIZE) => {
  const pageCount = Math.max(1, Math.ceil(totalCount / limit));
  const page = Math.min(requestedPage, pageCount);
  return { page, pageCount, totalCount, limit, offset: (page - 1) * limit };
};

/** Returns a function that builds the list's URL with some of `query` overridden. */
export const createUrlBuilder = (path, query) => (overrides) =>
  `${path}?${new URLSearchParams(
    Object.entries({ ...query, ...overrides }).filter(([, value]) => value),
  )}`;
