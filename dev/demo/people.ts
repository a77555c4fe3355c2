import type { Role } from '@grocer/core/team/roles';

export function demoEmail(role: Role): string {
  return `${role}@demo.example`;
}
