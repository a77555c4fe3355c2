import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { AmountRow } from '../../ui/AmountRow';
import { Banner } from '../../ui/Banner';
import { Card, Divider } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { CashTotalRows, DifferenceRow } from './CashTotalRows';
import { CollectionList } from './CollectionList';
import { useCashUp } from './queries';

export function CashUpScreen({ cashUpId }: { cashUpId: string }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const query = useCashUp(cashUpId);
  const { data } = query;

  return (
    <Screen
      title={data?.riderName ?? 'Cash-up'}
      subtitle={data && `Counted by ${data.countedByName} · ${format.moment(data.countedAt)}`}
    >
      <Loaded query={query}>
        {(cashUp) => (
          <>
            <Card>
              <CashTotalRows totals={cashUp} />
              <Divider />
              <AmountRow label="Counted" amount={cashUp.counted} total />
              <DifferenceRow difference={cashUp.difference} />
              {cashUp.note !== '' && <Banner tone="neutral" title="Note" detail={cashUp.note} />}
            </Card>
            <CollectionList
              collections={cashUp.collections}
              onOpenOrder={(orderId) => go.to('Order', { orderId })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
