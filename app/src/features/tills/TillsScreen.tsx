import type { TillKey } from '@grocer/core/tills/api';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { NewTillKeySheet } from './NewTillKeySheet';
import { useRevokeTillKey, useTillKeys } from './queries';

export function TillsScreen(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      title="Tills"
      addButton={
        <Button label="Connect a till" icon={Plus} writes opensSheet onPress={() => setIsSheetOpen(true)} />
      }
    >
      <Loaded query={useTillKeys()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title="No tills connected"
              detail="A connected till reports what it sells, so your online shop doesn't sell it again. Its key can change stock and nothing else."
            />
          ) : (
            <RowGroup>
              {items.map((tillKey) => (
                <TillKeyRow key={tillKey.id} tillKey={tillKey} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {isSheetOpen && <NewTillKeySheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

function TillKeyRow({ tillKey }: { tillKey: TillKey }): ReactElement {
  const format = useFormat();
  const revokeKey = useRevokeTillKey();
  const branch = useStore().store.branches.find(({ id }) => id === tillKey.branchId);
  const usage = tillKey.lastUsedAt ? `Last used: ${format.moment(tillKey.lastUsedAt)}` : 'Not used yet';

  return (
    <ListRow
      title={tillKey.name}
      subtitle={[branch?.name, usage].filter(Boolean).join('\n')}
      leading={<IconTile icon={KeyRound} />}
      trailing={
        <ConfirmButton
          label="Revoke"
          kind="secondary"
          question={`Revoke the key for ${tillKey.name}?`}
          consequence="It stops working at once, and this till's sales no longer change your stock."
          onPress={() => revokeKey({ keyId: tillKey.id })}
        />
      }
    />
  );
}
