import type { AuditFilters } from '@grocer/core/audit/api';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { AuditEntryRow } from './AuditEntryRow';
import { useAuditLog } from './queries';

export function AuditList({ filters }: { filters: AuditFilters }): ReactElement {
  const isFiltered = Object.values(filters).some(Boolean);
  return (
    <PagedList
      grouped
      query={useAuditLog(filters)}
      renderItem={(entry) => <AuditEntryRow entry={entry} />}
      empty={
        <EmptyState
          icon={FileClock}
          title={isFiltered ? 'Nothing matches' : 'No changes yet'}
          detail={
            isFiltered
              ? 'Try other dates, or fewer filters.'
              : 'Changes to prices, stock, refunds, wallets and roles will be listed here.'
          }
        />
      }
    />
  );
}
