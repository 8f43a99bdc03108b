import { useConnectivityStore } from "../../stores/connectivityStore.js";

export function useIsOnline() {
  return useConnectivityStore(
    (connectivity) => connectivity.status === "online",
  );
}
