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
type MessageEvent = Extract<LiveEvent, { messages: unknown }>;

export function createFrameEncoder(events: LiveEvent[]): FrameEncoder {
  const eventsByStore = groupBy(
    events.filter((event) => 'messages' in event),
    ({ audience }) => audience.storeId,
  );
  const encodersByStore = mapValues(eventsByStore, createStoreEncoder);
  return (member) => encodersByStore[member.storeId]?.(member);
}

/** Members of one role share one buffer, except those whom an audience names in its `userIds`. */
function createStoreEncoder(events: MessageEvent[]): FrameEncoder {
  const namedUserIds = new Set(events.flatMap(({ audience }) => audience.userIds ?? []));
  const serializeMessages = memoize(({ messages }: MessageEvent) =>
    messages.map((message) => JSON.stringify(message)),
  );
  return memoize(
    (member: Member) => {
      const visibleEvents = events.filter(({ audience }) => isInAudience(audience, member));
      const messages = visibleEvents.flatMap((event) => serializeMessages(event));
      return messages.length > 0 ? Buffer.from(`[${messages.join()}]`) : undefined;
    },
    { getCacheKey: ({ userId, role }) => (namedUserIds.has(userId) ? `${role} ${userId}` : role) },
  );
}
