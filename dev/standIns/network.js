import { useStandInStore } from "./standInStore.js";

const describeNetwork = ({ offline, internetReachable }) => ({
  isConnected: !offline,
  isInternetReachable: offline ? false : internetReachable,
});

export const network = {
  subscribe(listener) {
    listener(describeNetwork(useStandInStore.getState()));
    return useStandInStore.subscribe((state, previousState) => {
      if (
        state.offline !== previousState.offline ||
        state.internetReachable !== previousState.internetReachable
      ) {
        listener(describeNetwork(state));
      }
    });
  },
};

/** Calls `listener` each time the offline control is turned on. Returns the unsubscribe function. */
export const subscribeToDisconnect = (listener) =>
  useStandInStore.subscribe((state, previousState) => {
    if (state.offline && !previousState.offline) listener();
  });

/** Fails like a lost connection while offline. axios uses it; the dev tools use fetch, which stays up. */
export class InterruptibleRequest extends XMLHttpRequest {
  send(body) {
    const failRequest = () => {
      this.dispatchEvent(new ProgressEvent("error"));
      this.abort();
    };
    if (useStandInStore.getState().offline) {
      queueMicrotask(failRequest);
      return;
    }
    const unsubscribe = subscribeToDisconnect(failRequest);
    this.addEventListener("loadend", unsubscribe);
    super.send(body);
  }
}
