import { auditApi, type AuditEntry, type AuditFilters } from '@grocer/core/audit/api';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';

export function useAuditLog(filters: AuditFilters): PagedQuery<AuditEntry> {
  return usePagedQuery(auditApi.list, filters, {
    refetchOn: ['catalog', 'products', 'orders', 'wallet', 'team', 'store'],
    throttleMs: 3000,
  });
}
