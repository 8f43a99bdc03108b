import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

/** Returns a ScrollView ref that scrolls to the top each time `contentKey` changes. */
export const useScrollReset = (contentKey) => {
  const scrollRef = useRef(null);
  const shownKeyRef = useRef(contentKey);
  // A covered screen has no layout and ignores scrollTo, so the reset waits for focus.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || shownKeyRef.current === contentKey) return;
    shownKeyRef.current = contentKey;
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [contentKey, isFocused]);

  return scrollRef;
};
