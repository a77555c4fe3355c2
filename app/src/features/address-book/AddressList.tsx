import type { SavedAddress } from '@grocer/core/address-book/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { useSavedAddresses } from './queries';

interface AddressListProps {
  currentAddress: string | undefined;
  onSelect: (address: SavedAddress) => void;
  onAdd: () => void;
  /** Whether `onSelect` and `onAdd` open a sheet. */
  opensSheet?: boolean;
}

export function AddressList({ currentAddress, onSelect, onAdd, opensSheet }: AddressListProps): ReactElement {
  return (
    <Loaded query={useSavedAddresses()} skeleton={<Skeleton rows={2} height={64} />}>
      {(addresses) => (
        <RowGroup>
          {addresses.map((saved) => (
            <ListRow
              key={saved.id}
              title={saved.address}
              subtitle={saved.doorNote}
              leading={<IconTile icon={MapPin} />}
              trailing={saved.address === currentAddress ? <Badge label="Current" /> : undefined}
              opensSheet={opensSheet}
              onPress={() => onSelect(saved)}
            />
          ))}
          <ListRow
            title="Add an address"
            leading={<IconTile icon={Plus} />}
            opensSheet={opensSheet}
            onPress={onAdd}
          />
        </RowGroup>
      )}
    </Loaded>
  );
}
