import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { GroceryArtwork } from './GroceryArtwork';
import { SignInSteps } from './SignInSteps';

export function SignInScreen(): ReactElement {
  return (
    <Screen title="Grocer" leading={<IconTile icon={ShoppingBasket} tone="green" />}>
      <GroceryArtwork />
      <SignInSteps intro="Shop at your local grocer, or run your own. New here? The same steps make your account." />
    </Screen>
  );
}
