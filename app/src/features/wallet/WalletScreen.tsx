import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { TopUpButton } from '../cards/TopUpButton';
import { useIsCardAccepted, usePaymentMethods } from '../payment-methods/queries';
import { useWallet, useWalletEntries } from './queries';
import { WalletStatement } from './WalletStatement';

export function WalletScreen(): ReactElement {
  return (
    <WalletStatement title="Wallet" wallet={useWallet()} entries={useWalletEntries()}>
      <TopUpAction />
    </WalletStatement>
  );
}

function TopUpAction(): ReactElement | null {
  const methods = usePaymentMethods().data?.items;
  const isCardAccepted = useIsCardAccepted();
  if (!methods) return null;
  if (!methods.some(({ kind, enabled }) => kind === 'wallet' && enabled)) {
    return <Text muted>This shop isn't taking wallet payments right now.</Text>;
  }
  return isCardAccepted ? <TopUpButton /> : <Text muted>To add money, pay it in at the shop.</Text>;
}
