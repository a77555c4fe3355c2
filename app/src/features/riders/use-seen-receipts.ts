import type { Stop } from '@grocer/core/riders/api';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useMarkSeen } from './queries';

/** Marks `stops` as seen once the screen that lists them is focused and the app is in the foreground. */
export function useSeenReceipts(stops: Stop[] | undefined): void {
  const isFocused = useIsFocused();
  const markSeen = useMarkSeen();

  const sendReceipts = useEffectEvent((listedStops: Stop[]) => {
    const orderIds = listedStops.filter((stop) => stop.isUnseen).map((stop) => stop.order.id);
    if (orderIds.length === 0 || AppState.currentState !== 'active') return;
    // After a failure the stops stay unseen, and the next change to the list sends them again.
    markSeen({ orderIds }).catch(() => undefined);
  });

  useEffect(() => {
    if (!isFocused || !stops) return undefined;
    sendReceipts(stops);
    const subscription = AppState.addEventListener('change', () => sendReceipts(stops));
    return () => subscription.remove();
  }, [isFocused, stops]);
}
