import { useInfiniteQuery } from "@tanstack/react-query";

/** `fetchPage(cursor)` resolves to `{items, nextCursor}`. `cursor` is undefined for the first page. */
export const usePagedQuery = ({ fetchPage, ...queryOptions }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptions,
  });
