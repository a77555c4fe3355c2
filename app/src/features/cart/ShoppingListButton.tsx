import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';

export function ShoppingListButton(): ReactElement {
  const go = useGo();
  return (
    <Button
      label="Paste a list"
      kind="secondary"
      icon={ClipboardPaste}
      onPress={() => go.to('ShoppingList')}
    />
  );
}
