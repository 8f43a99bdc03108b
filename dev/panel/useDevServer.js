import { SECOND_MS } from "@labpalam/rules";
import { QueryClient, useMutation, useQuery } from "@tanstack/react-query";
import { fetchDevJson } from "./devClient.js";

// Apart from the app's client, which is cleared at each sign-in.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      refetchOnWindowFocus: false,
    },
    mutations: {
      networkMode: "always",
      onSettled: () => queryClient.invalidateQueries(),
    },
  },
});

/** Polls only a server that has answered once, so a server with no /dev gets a single request. */
export const useDevState = () =>
  useQuery(
    {
      queryKey: ["devState"],
      queryFn: () => fetchDevJson("/state"),
      refetchInterval: (query) => (query.state.data ? SECOND_MS : false),
    },
    queryClient,
  );

export const useDevAction = (mutationFn) =>
  useMutation({ mutationFn }, queryClient);
