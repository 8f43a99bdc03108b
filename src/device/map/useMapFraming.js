import { useCallback, useEffect, useRef } from "react";
import { computeContentBounds, needsFraming } from "./mapContent.js";

/**
 * Calls `fitBounds` whenever `content` needs framing, once `isReady` is true. Returns the function
 * through which the map reports its visible bounds after each pan or zoom.
 */
export const useMapFraming = ({ content, isReady, fitBounds }) => {
  const previousContentRef = useRef(null);
  const visibleBoundsRef = useRef(null);

  useEffect(() => {
    if (!isReady) return;
    if (
      needsFraming(
        previousContentRef.current,
        content,
        visibleBoundsRef.current,
      )
    ) {
      visibleBoundsRef.current = computeContentBounds(content);
      fitBounds(visibleBoundsRef.current);
    }
    previousContentRef.current = content;
  });

  return useCallback((bounds) => {
    visibleBoundsRef.current = bounds;
  }, []);
};
