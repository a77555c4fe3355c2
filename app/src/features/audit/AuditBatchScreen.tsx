import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Screen } from '../../ui/Screen';
import { AuditList } from './AuditList';

/** One user's changes. With `at`, those of one bulk edit, import or stock sheet, product by product. */
export function AuditBatchScreen({ actorId, at }: { actorId: string; at?: string }): ReactElement {
  const format = useFormat();
  return (
    <Screen title="Changes" subtitle={at && format.moment(at)} scroll={false}>
      <AuditList filters={{ userId: actorId, at }} />
    </Screen>
  );
}
