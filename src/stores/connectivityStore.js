import { create } from "zustand";

/** `status` is "online", "offline" (the phone has no network) or "unreachable" (no response). */
export const useConnectivityStore = create(() => ({
  status: "online",
  hasNetwork: true,
}));

/**
 * `isInternetReachable` is ignored: it is null at launch, and false on networks that block the
 * system's probe although the server answers.
 *
 * @param {import("../device/index.js").NetworkState} networkState
 */
export const reportNetworkState = ({ isConnected }) => {
  const hasNetwork = isConnected !== false;
  if (hasNetwork === useConnectivityStore.getState().hasNetwork) return;
  useConnectivityStore.setState({
    hasNetwork,
    status: hasNetwork ? "online" : "offline",
  });
};

const setStatus = (status) => {
  if (status !== useConnectivityStore.getState().status)
    useConnectivityStore.setState({ status });
};

export const reportServerReachable = () => {
  setStatus("online");
};

export const reportServerUnreachable = () => {
  setStatus(
    useConnectivityStore.getState().hasNetwork ? "unreachable" : "offline",
  );
};
