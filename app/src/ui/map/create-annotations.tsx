import type { MapAnnotation } from '../../ports/map';
import type { Theme } from '../theme';
import { getToneColor, type MapMarker, type MapZone } from './map-content';
import { MapCaption, MarkerSymbol } from './MapSymbols';
import { separateSymbols } from './symbol-layout';
import { getCaptionPosition } from './zone-geometry';

/** Returns the annotations of `markers` and of the captions of `zones`, moved apart where they overlap at `zoom`. */
export function createAnnotations(
  markers: readonly MapMarker[],
  zones: readonly MapZone[],
  zoom: number,
  theme: Theme,
): MapAnnotation[] {
  const markerSymbols = markers.map((marker) => ({
    ...marker,
    hasDisc: true,
    caption: marker.hideLabel ? undefined : marker.label,
    isFixed: marker.onDrag !== undefined,
  }));
  const zoneSymbols = zones.flatMap(({ id, shape, label, tone }) =>
    label
      ? [
          {
            ...getCaptionPosition(shape, markers),
            id: `zone-${id}`,
            label,
            tone,
            hasDisc: false,
            caption: label,
          },
        ]
      : [],
  );

  // Markers with captions are placed first, because they need the most room.
  const symbols = [
    ...markerSymbols.filter(({ hideLabel }) => !hideLabel),
    ...markerSymbols.filter(({ hideLabel }) => hideLabel),
    ...zoneSymbols,
  ];

  return separateSymbols(symbols, zoom).map((symbol) => ({
    ...symbol,
    content: symbol.hasDisc ? (
      <MarkerSymbol marker={symbol} captionSide={symbol.captionSide} />
    ) : (
      <MapCaption
        text={symbol.label}
        color={symbol.tone === 'neutral' ? theme.muted : getToneColor(theme, symbol.tone)}
      />
    ),
  }));
}
