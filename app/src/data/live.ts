import type { LiveMessage, LiveRows, Notice, Topic } from '@grocer/core/live/messages';
import { createNanoEvents } from 'nanoevents';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

/** What a query can follow. */
export type Subject = keyof LiveRows | Topic | Notice['type'];

const events = createNanoEvents<{
  message: (message: LiveMessage) => void;
  stale: (subject: Subject | 'everything') => void;
}>();

export function markStale(subject: Subject | 'everything'): void {
  events.emit('stale', subject);
}

export function receive(message: LiveMessage): void {
  events.emit('message', message);
  if ('table' in message) markStale(message.table);
  else if (message.type === 'changed') markStale(message.topic);
  else if (message.type === 'ready') markStale('everything');
  else if (message.type !== 'heartbeat') markStale(message.type);
}

export function useLiveMessages(onMessage: (message: LiveMessage) => void): void {
  const listener = useEffectEvent(onMessage);
  useEffect(() => events.on('message', (message) => listener(message)), []);
}

export function useWhenStale(subjects: Subject[] | undefined, onStale: () => void): void {
  const listener = useEffectEvent((subject: Subject | 'everything') => {
    if (subject === 'everything' || subjects?.includes(subject)) onStale();
  });
  // SWR disposes of its cache in a layout effect at sign-out, and a refetch after that throws.
  useLayoutEffect(() => events.on('stale', (subject) => listener(subject)), []);
}
