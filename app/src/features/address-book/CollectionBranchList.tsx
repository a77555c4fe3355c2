import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useCollectionBranches } from './use-destination';

interface CollectionBranchListProps {
  selectedId: string | undefined;
  onSelect: (branchId: string) => void;
}

export function CollectionBranchList({ selectedId, onSelect }: CollectionBranchListProps): ReactElement {
  const theme = useTheme();
  const branches = useCollectionBranches();
  return (
    <View role="radiogroup" aria-label="Branch to collect from">
      <RowGroup>
        {branches.map(({ id, name, address }) => (
          <Touchable key={id} role="radio" aria-checked={id === selectedId} onPress={() => onSelect(id)}>
            <ListRow
              title={name}
              subtitle={address}
              leading={<IconTile icon={Store} />}
              trailing={
                id === selectedId ? <CircleCheck color={theme.accent} /> : <Circle color={theme.outline} />
              }
            />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}
