import { useEffect, useEffectEvent } from "react";
import { addRealtimeListener } from "../../services/realtimeEvents.js";

/** Calls `handler(data)` for each socket message of `type` while the component is mounted. */
export const useRealtimeEvent = (type, handler) => {
  const handleEvent = useEffectEvent(handler);

  useEffect(
    () => addRealtimeListener(type, (data) => handleEvent(data)),
    [type],
  );
};
