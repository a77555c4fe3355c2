export const EXPIRY_STATUSES = ['expiring', 'expired'] as const;
export type ExpiryStatus = (typeof EXPIRY_STATUSES)[number];

/** Goods can be sold through the end of their use-by date. Both arguments are store-local YYYY-MM-DD. */
export function getExpiryStatus(useBy: string, today: string): ExpiryStatus {
  return useBy < today ? 'expired' : 'expiring';
}
