import type { Wallet, WalletEntry } from '@grocer/core/wallet/api';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import Undo from 'lucide-react-native/icons/undo-2';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../data/use-format';
import type { PagedQuery } from '../../data/use-paged-query';
import type { Query } from '../../data/use-query';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Figure } from '../../ui/Figure';
import type { HeaderProps } from '../../ui/Header';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const ENTRY_KINDS: Record<WalletEntry['kind'], { title: string; icon: LucideIcon }> = {
  topup: { title: 'Top-up', icon: Plus },
  spend: { title: 'Payment', icon: ShoppingBasket },
  refund: { title: 'Refund', icon: Undo },
  withdrawal: { title: 'Taken out by the shop', icon: Minus },
  reversal: { title: 'Top-up correction', icon: Undo },
  shortfall: { title: 'Covered by the shop', icon: Store },
};

interface WalletStatementProps extends Pick<HeaderProps, 'title' | 'subtitle'> {
  wallet: Query<Wallet>;
  entries: PagedQuery<WalletEntry>;
  /** The actions under the balance. */
  children: ReactNode;
}

/** A screen with a wallet's balance above its entries. */
export function WalletStatement({
  wallet,
  entries,
  children,
  ...header
}: WalletStatementProps): ReactElement {
  const format = useFormat();
  const balanceCard = (
    <Loaded query={wallet} skeleton={<Skeleton rows={1} height={144} />}>
      {({ balance }) => (
        <Card>
          <Stack gap="none" accessible role="group" aria-label={`Balance: ${format.money(balance)}`}>
            <Text size="small" muted>
              Balance
            </Text>
            <Figure value={format.money(balance)} />
          </Stack>
          {children}
        </Card>
      )}
    </Loaded>
  );
  return (
    <Screen {...header} scroll={false} toolbar={balanceCard}>
      <PagedList
        grouped
        query={entries}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={
          <EmptyState
            icon={WalletIcon}
            title="Nothing here yet"
            detail="Top-ups, payments and refunds will be listed here."
          />
        }
      />
    </Screen>
  );
}

function EntryRow({ entry }: { entry: WalletEntry }): ReactElement {
  const format = useFormat();
  const { title, icon } = ENTRY_KINDS[entry.kind];
  const isCredit = entry.amount > 0;
  return (
    <ListRow
      title={title}
      subtitle={`${entry.note}\n${format.moment(entry.at)}`}
      leading={<IconTile icon={icon} tone={isCredit ? 'green' : 'neutral'} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text bold figures>
            {isCredit ? '+' : '−'}
            {format.money(Math.abs(entry.amount))}
          </Text>
          <Text size="small" muted figures>
            {format.money(entry.balanceAfter)} left
          </Text>
        </Stack>
      }
    />
  );
}
