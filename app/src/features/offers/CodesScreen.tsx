import { describeDeal } from '@grocer/core/offers/deal';
import type { DiscountCode } from '@grocer/core/offers/discount-code';
import { plural } from '@grocer/core/words';
import Plus from 'lucide-react-native/icons/plus';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { type ReactElement, useState } from 'react';
import { type Format, useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useIsTablet } from '../../ui/theme';
import { CodeSheet } from './CodeSheet';
import { PeriodCard } from './PeriodCard';
import { useDiscountCodes } from './queries';

export function CodesScreen(): ReactElement {
  const format = useFormat();
  const isTablet = useIsTablet();
  const query = useDiscountCodes();
  const [openSheet, setOpenSheet] = useState<{ code?: DiscountCode }>();
  const addButton = <Button label="Add a code" icon={Plus} writes onPress={() => setOpenSheet({})} />;
  const mainAction = Boolean(query.data?.length) && addButton;

  return (
    <Screen
      title="Discount codes"
      width="page"
      scroll={false}
      actions={isTablet && mainAction}
      footer={!isTablet && mainAction}
    >
      <PagedList
        query={query}
        columns={isTablet ? 2 : 1}
        empty={
          <EmptyState
            icon={TicketPercent}
            title="No discount codes yet"
            detail="Make one for a leaflet or a thank-you. Customers type it in their cart."
            action={addButton}
          />
        }
        renderItem={(code) => (
          <PeriodCard
            title={code.code}
            dealLabel={describeDeal(code.deal, format.money)}
            detail={describeUsage(code, format)}
            period={code}
            isUsedUp={code.useCount >= (code.maxUses ?? Infinity)}
            onPress={() => setOpenSheet({ code })}
          />
        )}
      />
      {openSheet && <CodeSheet code={openSheet.code} onClose={() => setOpenSheet(undefined)} />}
    </Screen>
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
