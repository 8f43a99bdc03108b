import { map as createLeafletMap } from "leaflet";
import { useCallback, useState } from "react";
import "./map.css";

/** Returns `[map, containerRef]`. `map` is null until the container has a size to frame content in. */
export const useLeafletMap = () => {
  const [map, setMap] = useState(null);

  const containerRef = useCallback((container) => {
    const leafletMap = createLeafletMap(container, {
      center: [0, 0],
      zoom: 6,
      minZoom: 5,
      maxZoom: 18,
      zoomSnap: 0,
      // Leaflet throws when a map is removed during a zoom animation.
      zoomAnimation: false,
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      // Leaflet's own resize handler would measure a covered screen as 0 by 0.
      trackResize: false,
    });
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      leafletMap.invalidateSize();
      setMap(leafletMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      setMap(null);
      leafletMap.remove();
    };
  }, []);

  return [map, containerRef];
};
