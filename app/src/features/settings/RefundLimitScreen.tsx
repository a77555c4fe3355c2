import { type RefundLimit, refundLimit } from '@grocer/core/payments/refund-limit';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { MoneyField } from '../../ui/form/NumberField';
import { SettingsScreen } from '../../ui/form/SettingsScreen';
import { useSettingsForm } from '../../ui/form/use-settings-form';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useRefundLimit, useSetRefundLimit } from '../payments/queries';

const TITLE = 'Refund limit';

export function RefundLimitScreen(): ReactElement {
  const query = useRefundLimit();
  if (query.data) return <RefundLimitForm saved={query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded query={query} />
    </Screen>
  );
}

function RefundLimitForm({ saved }: { saved: RefundLimit }): ReactElement {
  const form = useSettingsForm({ schema: refundLimit, saved, save: useSetRefundLimit() });
  return (
    <SettingsScreen title={TITLE} form={form}>
      <Card>
        <MoneyField
          form={form}
          name="staffRefundLimit"
          label="Most that staff can refund on one order"
          placeholder="No limit"
          hint="All of an order's refunds count together. Enter 0 to leave every refund to owners, who have no limit."
        />
      </Card>
      <Banner
        tone="neutral"
        title="What the limit doesn't cover"
        detail="Staff can still cancel an order, and money for missing or refused items always goes back."
      />
    </SettingsScreen>
  );
}
