import { addressesApi } from '@grocer/core/addresses/api';
import { useMemo } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useQuery } from '../../data/use-query';
import type { MapStyle } from '../../ports/map';
import { useTheme } from '../theme';

interface MapStyleState {
  mapStyle: MapStyle;
  isUnavailable: boolean;
}

/**
 * The configured street style, or a plain background until it loads. The style is fetched here
 * because MapLibre draws no shapes at all while a style URL is pending or has failed.
 */
export function useMapStyle(): MapStyleState {
  const { dark, sunken } = useTheme();
  const urls = useQuery(addressesApi.getMapStyleUrls, {});
  const streetStyle = useSWRImmutable<MapStyle, Error>(urls.data?.[dark ? 'dark' : 'light'], fetchStyle);
  const plainStyle = useMemo(() => createPlainStyle(sunken), [sunken]);
  return {
    mapStyle: streetStyle.data ?? plainStyle,
    isUnavailable: !streetStyle.data && Boolean(urls.error ?? streetStyle.error),
  };
}

async function fetchStyle(url: string): Promise<MapStyle> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Map style ${url} responded with status ${response.status}`);
  return response.json();
}

function createPlainStyle(color: string): MapStyle {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint: { 'background-color': color } }],
  };
}
