import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useState } from 'react';
import { useMemberStore } from '../../data/current-store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { ClosedStoreNotice } from './ClosedStoreNotice';
import { CloseStoreSheet } from './CloseStoreSheet';
import { useClosureBlockers } from './queries';

export function CloseStoreScreen(): ReactElement {
  const store = useMemberStore();
  return (
    <Screen title="Close for good" subtitle={store.name}>
      {store.closed ? <ClosedStoreNotice /> : <CloseStoreCard />}
    </Screen>
  );
}

function CloseStoreCard(): ReactElement {
  const blockersQuery = useClosureBlockers();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card>
      <Text muted>
        Your shop goes offline, and customers, staff, riders and tills lose access. Orders, receipts and
        accounts are kept: owners can still read and download them, but change nothing.
      </Text>
      <Text muted>To stop for a while instead, close your branches under Branches.</Text>
      <Loaded query={blockersQuery} skeleton={<Skeleton rows={1} height={44} />}>
        {({ items: blockers }) => (
          <>
            {blockers.length > 0 && <Text bold>To settle first</Text>}
            {blockers.map(({ kind, message }) => (
              <Banner key={kind} title={message} />
            ))}
            <Button
              label="Close this store"
              kind="danger"
              icon={DoorClosed}
              writes
              disabled={blockers.length > 0}
              opensSheet
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </Loaded>
      {isConfirming && <CloseStoreSheet onClose={() => setIsConfirming(false)} />}
    </Card>
  );
}
