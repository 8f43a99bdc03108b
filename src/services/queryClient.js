import { SECOND_MS } from "@labpalam/rules";
import { onlineManager, QueryClient } from "@tanstack/react-query";
import { useConnectivityStore } from "../stores/connectivityStore.js";
import { useSessionStore } from "../stores/sessionStore.js";

// The default network mode pauses a mutation while offline and sends it on reconnect, which would
// submit a draft by itself. Failures are shown with a Retry button, not retried silently.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
      staleTime: 30 * SECOND_MS,
    },
    mutations: { networkMode: "always" },
  },
});

useSessionStore.subscribe((session, previousSession) => {
  if (session.token !== previousSession.token) queryClient.clear();
});

useConnectivityStore.subscribe(({ status }) =>
  onlineManager.setOnline(status === "online"),
);
