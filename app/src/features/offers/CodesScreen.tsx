import { describeDeal } from '@grocer/core/offers/deal';
import type { DiscountCode } from '@grocer/core/offers/discount-code';
import { plural } from '@grocer/core/words';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactElement } from 'react';
import { type Format, useFormat } from '../../data/use-format';
import { CodeSheet } from './CodeSheet';
import { PeriodCard } from './PeriodCard';
import { PromotionListScreen } from './PromotionListScreen';
import { useDiscountCodes } from './queries';

export function CodesScreen(): ReactElement {
  const format = useFormat();
  return (
    <PromotionListScreen
      title="Discount codes"
      addLabel="Add a code"
      emptyState={{
        icon: TicketPercent,
        title: 'No discount codes yet',
        detail: 'Make one for a leaflet or a thank-you. Customers type it in their cart.',
      }}
      query={useDiscountCodes()}
      renderCard={(code, onPress) => (
        <PeriodCard
          title={code.code}
          dealLabel={describeDeal(code.deal, format.money)}
          detail={describeUsage(code, format)}
          period={code}
          isUsedUp={code.useCount >= (code.maxUses ?? Infinity)}
          onPress={onPress}
        />
      )}
      renderSheet={(code, onClose) => <CodeSheet code={code} onClose={onClose} />}
    />
  );
}

function describeUsage(
  { useCount, maxUses, maxUsesPerCustomer, minSubtotal }: DiscountCode,
  format: Format,
): string {
  return [
    maxUses === null ? `Used ${plural(useCount, 'time')}` : `Used ${useCount} of ${plural(maxUses, 'time')}`,
    maxUsesPerCustomer && `${maxUsesPerCustomer} per customer`,
    minSubtotal && `Spend ${format.money(minSubtotal)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
