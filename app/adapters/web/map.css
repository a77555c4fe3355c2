.maplibregl-map .maplibregl-ctrl-scale {
  border-width: 0 0 2px;
  border-color: currentColor;
  padding: 0;
  background: none;
  color: light-dark(#1f1c18, #f3efe9);
  font:
    12px/16px 'Inter Variable',
    system-ui,
    sans-serif;
  pointer-events: none;
}
