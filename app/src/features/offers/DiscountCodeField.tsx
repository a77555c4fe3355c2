import type { Money } from '@grocer/core/money';
import type { CodeTerms } from '@grocer/core/offers/discount-code';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../data/use-format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { createLazyComponent } from '../../ui/lazy-component';
import { useRunningOffers } from './RunningOffersProvider';

const EnterCodeSheet = createLazyComponent(
  'EnterCodeSheet',
  async () => (await import('./EnterCodeSheet')).EnterCodeSheet,
);

interface DiscountCodeFieldProps {
  code: string | undefined;
  /** Checks a code's per-customer limit for a caller with no account, not for the signed-in user. */
  isPhoneOrder: boolean | undefined;
  amountToMinimum: Money;
  /** Why `code` can no longer be used. */
  errorMessage?: string | undefined;
  onChange: (terms: CodeTerms | undefined) => void;
}

/** Adds a code to an order, or shows the one that was added. A store with no running code shows nothing. */
export function DiscountCodeField({
  code,
  isPhoneOrder,
  amountToMinimum,
  errorMessage,
  onChange,
}: DiscountCodeFieldProps): ReactElement | null {
  const format = useFormat();
  const { acceptsCodes } = useRunningOffers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (code) {
    const problem =
      amountToMinimum > 0 ? `Add ${format.money(amountToMinimum)} more to use it.` : errorMessage;
    return (
      <Banner
        tone={problem ? 'amber' : 'green'}
        icon={TicketPercent}
        title={problem ? `${code} isn't applied` : `${code} applied`}
        detail={problem}
        action={
          <Button label="Remove code" kind="plain" icon={X} iconOnly onPress={() => onChange(undefined)} />
        }
      />
    );
  }
  if (!acceptsCodes) return null;
  return (
    <>
      <Button
        label="Add a discount code"
        kind="secondary"
        icon={TicketPercent}
        writes
        opensSheet
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <EnterCodeSheet
          isPhoneOrder={isPhoneOrder}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
