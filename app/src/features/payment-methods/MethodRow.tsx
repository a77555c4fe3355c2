import type { PaymentMethod } from '@grocer/core/payments/api';
import type { PaymentKind } from '@grocer/core/payments/payment-state';
import type { ReactElement, ReactNode } from 'react';
import { useConnection } from '../../data/connection';
import { IconTile } from '../../ui/IconTile';
import { Row, Stack } from '../../ui/Stack';
import { Toggle } from '../../ui/Toggle';
import { useTask } from '../../ui/use-task';
import { METHOD_ICONS } from './method-icons';
import { useUpdatePaymentMethod } from './queries';

const HINTS: Record<PaymentKind, string> = {
  card: 'Held at checkout, and charged when the order leaves.',
  cod: 'The rider collects it at the door.',
  wallet: 'Money that customers keep with you.',
  custom: 'Staff mark it paid.',
};

export function MethodRow({
  method,
  children,
}: {
  method: PaymentMethod;
  children?: ReactNode;
}): ReactElement {
  const { online } = useConnection();
  const updateMethod = useUpdatePaymentMethod();
  const [setEnabled, isSaving] = useTask((enabled: boolean) =>
    updateMethod({ methodId: method.id, enabled }),
  );
  return (
    <Row pad="lg" gap="md">
      <IconTile icon={METHOD_ICONS[method.kind]} />
      <Stack fill>
        <Toggle
          label={method.label}
          hint={HINTS[method.kind]}
          value={method.enabled}
          disabled={!online || isSaving}
          onChange={setEnabled}
        />
      </Stack>
      {children}
    </Row>
  );
}
