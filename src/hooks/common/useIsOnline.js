import { useConnectivityStore } from "../../stores/connectivityStore.js";

export const useIsOnline = () =>
  useConnectivityStore((connectivity) => connectivity.status === "online");
