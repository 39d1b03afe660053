/* Quietens MapLibre's attribution and scale, which must stay legible over town names. */
.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib,
.maplibregl-map .maplibregl-ctrl-scale {
  font:
    10px/16px system-ui,
    sans-serif;
  color: CanvasText;
  background-color: Canvas;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  color: inherit;
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  padding: 0 10px 0 6px;
  border-top-left-radius: 8px;
}

.maplibregl-map .maplibregl-ctrl-scale {
  border-width: 0 1px 1px;
  border-color: currentColor;
}
