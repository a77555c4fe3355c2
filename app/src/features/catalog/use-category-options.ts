import type { Option } from '../../ui/Chips';
import { useCategories } from './queries';

/** Returns the store's categories as picker options, preceded by `emptyOption`. */
export function useCategoryOptions<Empty>(emptyOption: Option<Empty>): Option<string | Empty>[] {
  const categories = useCategories().data?.items ?? [];
  return [emptyOption, ...categories.map(({ id, name }) => ({ value: id, label: name }))];
}
