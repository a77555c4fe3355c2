import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

const CLEARED_FILTERS = {
  q: undefined,
  categoryId: undefined,
  kind: undefined,
  stockStatus: undefined,
  state: undefined,
};

export function NoProducts({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const go = useGo();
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
        <Button label="Add your first product" icon={Plus} writes onPress={() => go.to('NewProduct')} />
      }
    />
  );
}
