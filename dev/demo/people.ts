import type { Role } from '@grocer/core/team/roles';

export const MOVING_RIDER_EMAIL = 'marta@demo.example';

export function demoEmail(role: Role): string {
  return `${role}@demo.example`;
}
