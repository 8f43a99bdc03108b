const subscriptions = new Set();

/** Calls `listener(data)` for each socket message of `type`. Returns the unsubscribe function. */
export const addRealtimeListener = (type, listener) => {
  const subscription = { type, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
};

export const emitRealtimeEvent = ({ type, data }) => {
  for (const subscription of subscriptions) {
    if (subscription.type === type) subscription.listener(data);
  }
};
