import type { Role } from '@grocer/core/team/roles';
import { groupBy, mapValues, memoize } from 'es-toolkit';
import { isInAudience } from './audience';
import type { LiveEvent } from './outbox';

interface Member {
  storeId: string;
  userId: string;
  role: Role;
}

/** Returns the JSON array of the messages that `member` may see, or undefined if there are none. */
type FrameEncoder = (member: Member) => Buffer | undefined;
type MessageEvent = Extract<LiveEvent, { message: unknown }>;

export function createFrameEncoder(events: LiveEvent[]): FrameEncoder {
  const eventsByStore = groupBy(
    events.filter((event) => 'message' in event),
    ({ audience }) => audience.storeId,
  );
  const encodersByStore = mapValues(eventsByStore, createStoreEncoder);
  return (member) => encodersByStore[member.storeId]?.(member);
}

/** Members of one role share one buffer, except those whom an audience names in its `userIds`. */
function createStoreEncoder(events: MessageEvent[]): FrameEncoder {
  const namedUserIds = new Set(events.flatMap(({ audience }) => audience.userIds ?? []));
  const serializeEvent = memoize(({ message }: MessageEvent) => JSON.stringify(message));
  return memoize(
    (member: Member) => {
      const visibleEvents = events.filter(({ audience }) => isInAudience(audience, member));
      if (visibleEvents.length === 0) return undefined;
      return Buffer.from(`[${visibleEvents.map((event) => serializeEvent(event)).join()}]`);
    },
    { getCacheKey: ({ userId, role }) => (namedUserIds.has(userId) ? `${role} ${userId}` : role) },
  );
}
