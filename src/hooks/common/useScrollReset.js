import { useEffect, useRef } from "react";

/** Returns a ScrollView ref that scrolls to the top each time `contentKey` changes. */
export function useScrollReset(contentKey) {
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return scrollRef;
}
