/* The layout that Leaflet needs. Its own stylesheet refers to images, which Metro cannot bundle. */
.leaflet-container {
  overflow: hidden;
  touch-action: none;
  cursor: grab;
}
.leaflet-pane,
.leaflet-pane > * {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
  transform-origin: 0 0;
}
.leaflet-overlay-pane {
  z-index: 1;
}
.leaflet-marker-pane {
  z-index: 2;
}
