import FileUp from 'lucide-react-native/icons/file-up';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useStore } from '../../../data/current-store';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Stack } from '../../../ui/Stack';

const CLEARED_FILTERS = {
  q: undefined,
  categoryId: undefined,
  kind: undefined,
  stockStatus: undefined,
  state: undefined,
};

export function NoProducts({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const go = useGo();
  const { role } = useStore();
  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="No products match"
      detail="Try other words, or fewer filters."
      action={
        <Button label="Show all products" kind="secondary" onPress={() => go.setParams(CLEARED_FILTERS)} />
      }
    />
  ) : (
    <EmptyState
      icon={Package}
      title="No products yet"
      detail="What you add here appears in your shop straight away."
      action={
        <Stack gap="sm">
          <Button label="Add your first product" icon={Plus} writes onPress={() => go.to('NewProduct')} />
          {role === 'owner' && (
            <Button
              label="Import a spreadsheet"
              kind="secondary"
              icon={FileUp}
              onPress={() => go.to('Imports')}
            />
          )}
        </Stack>
      }
    />
  );
}
