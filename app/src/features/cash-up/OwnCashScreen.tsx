import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { CashTotalRows } from './CashTotalRows';
import { CollectionList } from './CollectionList';
import { useRiderCash } from './queries';

export function OwnCashScreen(): ReactElement {
  const { userId } = useStore();
  return (
    <Screen title="Your cash" subtitle="Hand this in at the end of your shift">
      <Loaded query={useRiderCash(userId)}>
        {(cash) => (
          <>
            <Card>
              <CashTotalRows totals={cash} />
            </Card>
            <CollectionList collections={cash.collections} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
