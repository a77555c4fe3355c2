import Search from 'lucide-react-native/icons/search';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { SplitView } from '../../ui/SplitView';
import { Text } from '../../ui/Text';
import { useIsTablet } from '../../ui/theme';
import { MemberWalletScreen } from './MemberWalletScreen';
import { useMemberWallets } from './queries';

const NO_MATCH = {
  icon: Search,
  title: 'Nobody matches',
  detail: 'A customer appears here once they have joined your store.',
};
const NO_BALANCES = {
  icon: Wallet,
  title: 'No wallet holds money',
  detail: 'Search for a customer to add money to theirs.',
};

export function MemberWalletsScreen({ selected }: { selected?: string }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const isTablet = useIsTablet();
  const [searchText, setSearchText] = useState('');
  const query = useMemberWallets(searchText || undefined);
  const openWallet = (userId: string): void =>
    isTablet ? go.setParams({ selected: userId }) : go.to('MemberWallet', { userId });

  return (
    <SplitView
      list={
        <Screen
          title="Customer wallets"
          scroll={false}
          toolbar={<SearchBox label="Search by name or email" onSearch={setSearchText} />}
        >
          <PagedList
            grouped
            query={query}
            empty={<EmptyState {...(searchText ? NO_MATCH : NO_BALANCES)} />}
            renderItem={({ id, name, email, balance }) => (
              <ListRow
                title={name}
                subtitle={email}
                truncatesSubtitle
                selected={id === selected}
                trailing={
                  <Text bold figures>
                    {format.money(balance)}
                  </Text>
                }
                onPress={() => openWallet(id)}
              />
            )}
          />
        </Screen>
      }
      detail={
        selected ? (
          <MemberWalletScreen key={selected} userId={selected} />
        ) : (
          <EmptyState
            icon={Wallet}
            title="Choose a customer"
            detail="Their balance and history appear here."
          />
        )
      }
    />
  );
}
