const subscriptions = new Set();

/** Calls `listener(data)` for each socket message of `type`. Returns the unsubscribe function. */
export function addRealtimeListener(type, listener) {
  const subscription = { type, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

export function emitRealtimeEvent({ type, data }) {
  for (const subscription of subscriptions) {
    if (subscription.type === type) subscription.listener(data);
  }
}
