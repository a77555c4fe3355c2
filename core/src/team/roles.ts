export const ROLES = ['owner', 'staff', 'rider', 'customer'] as const;
export type Role = (typeof ROLES)[number];

export const OWNERS: readonly Role[] = ['owner'];
export const STAFF: readonly Role[] = ['owner', 'staff'];
/** Owners and staff may also ride. */
export const RIDERS: readonly Role[] = ['owner', 'staff', 'rider'];
export const MEMBERS: readonly Role[] = ROLES;

export function isStaff(role: Role): boolean {
  return STAFF.includes(role);
}

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  staff: 'Staff',
  rider: 'Rider',
  customer: 'Customer',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Does everything, including settings, money and the team',
  staff: 'Handles orders, products and stock, and can deliver',
  rider: 'Sees and delivers only the orders given to them',
  customer: 'Shops and tracks their own orders',
};
