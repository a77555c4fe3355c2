import { cardsApi } from '@grocer/core/cards/api';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { Card } from '../../ui/Card';
import { FormSheet } from '../../ui/form/FormSheet';
import { LeaveGuard } from '../../ui/form/LeaveGuard';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useConnectAccount } from './queries';
import { type KeyForm, StripeKeySteps } from './StripeKeySteps';

export function ConnectAccountForm(): ReactElement {
  const form = useKeyForm();
  return (
    <>
      <Text muted>
        Customers pay on Stripe's own page, and the money goes straight to your Stripe account.
      </Text>
      <Card gap="xl">
        <StripeKeySteps form={form} />
        <SubmitButton form={form} label="Connect" />
      </Card>
      <LeaveGuard form={form} />
    </>
  );
}

export function ReplaceKeySheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useKeyForm(onClose);
  return (
    <FormSheet title="Replace the key" form={form} submit={{ label: 'Connect' }} onClose={onClose}>
      <Text muted>It can be from this Stripe account or another. Open payments finish where they began.</Text>
      <StripeKeySteps form={form} />
    </FormSheet>
  );
}

function useKeyForm(onConnected?: () => void): KeyForm {
  const connectAccount = useConnectAccount();
  return useForm({
    schema: cardsApi.connectAccount.input,
    defaults: { apiKey: '' },
    async onSubmit(values) {
      await connectAccount(values);
      onConnected?.();
      showDone('Stripe is connected');
    },
  });
}
