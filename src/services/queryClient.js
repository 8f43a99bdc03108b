import { SECOND_MS } from "@labpalam/rules";
import { QueryClient } from "@tanstack/react-query";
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

// Cleared at sign-in too, because a reply for the previous user can arrive after sign-out.
useSessionStore.subscribe((session, previousSession) => {
  if (session.token !== previousSession.token) queryClient.clear();
});
