import type { ReactElement } from 'react';
import { Row } from '../../ui/Stack';
import { AdjustWalletButton } from './AdjustWalletButton';
import { useMemberWallet, useMemberWalletEntries } from './queries';
import { WalletStatement } from './WalletStatement';

export function MemberWalletScreen({ userId }: { userId: string }): ReactElement {
  const wallet = useMemberWallet(userId);
  const entries = useMemberWalletEntries(userId);
  return (
    <WalletStatement
      title={wallet.data?.name ?? 'Wallet'}
      subtitle={wallet.data?.email}
      wallet={wallet}
      entries={entries}
    >
      <Row wrap>
        <AdjustWalletButton userId={userId} operation="credit" />
        {Boolean(wallet.data?.balance) && <AdjustWalletButton userId={userId} operation="withdraw" />}
      </Row>
    </WalletStatement>
  );
}
