import type { Role } from '@grocer/core/team/roles';

/** Who in a store may see something: everyone in these roles, and these people. */
export interface Audience {
  storeId: string;
  roles?: readonly Role[];
  userIds?: readonly (string | null)[];
}

export function isInAudience({ roles, userIds }: Audience, member: { userId: string; role: Role }): boolean {
  return Boolean(roles?.includes(member.role) || userIds?.includes(member.userId));
}
