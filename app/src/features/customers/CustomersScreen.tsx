import type { Customer, CustomerFilters } from '@grocer/core/customers/api';
import { plural } from '@grocer/core/words';
import Ban from 'lucide-react-native/icons/ban';
import Contact from 'lucide-react-native/icons/contact';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { SplitView } from '../../ui/SplitView';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsTablet } from '../../ui/theme';
import { CustomerScreen } from './CustomerScreen';
import { useCustomers } from './queries';

const STATUS_OPTIONS = [
  { value: undefined, label: 'Everyone' },
  { value: 'blocked', label: 'Blocked' },
] as const;

export function CustomersScreen({ selected }: { selected?: string }): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<CustomerFilters['status']>();
  const filters = { q: searchText || undefined, status };
  const query = useCustomers(filters);
  const openCustomer = (userId: string): void =>
    isTablet ? go.setParams({ selected: userId }) : go.to('Customer', { userId });

  return (
    <SplitView
      list={
        <Screen
          title="Customers"
          scroll={false}
          toolbar={
            <>
              <SearchBox label="Search by name, email or phone" onSearch={setSearchText} />
              <Chips label="Show" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            </>
          }
        >
          <PagedList
            grouped
            query={query}
            empty={<NoCustomers {...filters} />}
            renderItem={(customer) => (
              <ListRow
                title={customer.name}
                subtitle={customer.email}
                truncatesSubtitle
                selected={customer.id === selected}
                trailing={<CustomerStatus customer={customer} />}
                onPress={() => openCustomer(customer.id)}
              />
            )}
          />
        </Screen>
      }
      detail={
        selected ? (
          <CustomerScreen key={selected} userId={selected} />
        ) : (
          <EmptyState
            icon={Contact}
            title="Choose a customer"
            detail="Their orders, spend and wallet appear here."
          />
        )
      }
    />
  );
}

function CustomerStatus({ customer }: { customer: Customer }): ReactElement {
  const format = useFormat();
  if (customer.blocked) return <Badge label="Blocked" tone="red" icon={Ban} />;
  return (
    <Stack gap="none" align="flex-end">
      <Text bold figures>
        {format.money(customer.totalSpent)}
      </Text>
      <Text size="small" muted figures>
        {plural(customer.orderCount, 'order')}
      </Text>
    </Stack>
  );
}

function NoCustomers({ q, status }: CustomerFilters): ReactElement {
  const go = useGo();
  if (q)
    return (
      <EmptyState icon={Search} title="Nobody matches" detail="Try part of a name, email or phone number." />
    );
  if (status)
    return <EmptyState icon={Ban} title="Nobody is blocked" detail="Open a customer to block them." />;
  return (
    <EmptyState
      icon={Contact}
      title="No customers yet"
      detail="They appear here once they join with your link or store code."
      action={<Button label="Share your shop" onPress={() => go.to('ShareShop')} />}
    />
  );
}
