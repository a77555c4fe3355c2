import { type ReactElement, useState } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { CashTotalRows } from './CashTotalRows';
import { CollectionList } from './CollectionList';
import { CountCashSheet } from './CountCashSheet';
import { FloatSheet } from './FloatSheet';
import { useRiderCash } from './queries';

export function RiderCashScreen({ riderId }: { riderId: string }): ReactElement {
  const go = useGo();
  const query = useRiderCash(riderId);
  const cash = query.data;
  const [openSheet, setOpenSheet] = useState<'float' | 'count'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen
      title={cash?.riderName ?? "Rider's cash"}
      subtitle="Cash since the last count"
      footer={
        cash && (
          <ButtonRow>
            <Button
              label={cash.float > 0 ? 'Change float' : 'Give a float'}
              kind="secondary"
              writes
              opensSheet
              onPress={() => setOpenSheet('float')}
            />
            <Button label="Count cash" writes opensSheet onPress={() => setOpenSheet('count')} />
          </ButtonRow>
        )
      }
    >
      <Loaded query={query}>
        {(loadedCash) => (
          <>
            <Card>
              <CashTotalRows totals={loadedCash} />
            </Card>
            <CollectionList
              collections={loadedCash.collections}
              onOpenOrder={(orderId) => go.to('Order', { orderId })}
            />
            {openSheet === 'float' && <FloatSheet cash={loadedCash} onClose={closeSheet} />}
            {openSheet === 'count' && <CountCashSheet cash={loadedCash} onClose={closeSheet} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
