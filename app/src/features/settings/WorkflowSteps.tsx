import { getNextStatus, type OrderStatus, type Workflow } from '@grocer/core/orders/status';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { StatusBadge } from '../orders/StatusBadge';

export function WorkflowSteps({ workflow }: { workflow: Workflow }): ReactElement {
  const { muted } = useTheme();
  const statuses = listStatusesFrom('new', workflow);
  return (
    <Row gap="xs" wrap>
      {statuses.map((status) => (
        <Row key={status} gap="xs">
          <StatusBadge status={status} />
          {status !== statuses.at(-1) && <ChevronRight size={14} color={muted} />}
        </Row>
      ))}
    </Row>
  );
}

function listStatusesFrom(status: OrderStatus | null, workflow: Workflow): OrderStatus[] {
  if (status === null) return [];
  const nextStatus = getNextStatus({ status, fulfilment: 'delivery' }, workflow);
  return [status, ...listStatusesFrom(nextStatus, workflow)];
}
