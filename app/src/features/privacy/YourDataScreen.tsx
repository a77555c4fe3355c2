import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useAccount } from '../../data/current-store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useDeletionBlockers, useExportData } from './queries';

export function YourDataScreen(): ReactElement {
  const { account } = useAccount();
  const exportData = useExportData();
  const blockersQuery = useDeletionBlockers();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title="Your data" subtitle={account.email}>
      <Section title="Get a copy">
        <Card>
          <Text muted>
            One file with your details, addresses, orders, payments, wallet and favourites, from every shop
            you use here.
          </Text>
          <Button label="Download my data" kind="secondary" icon={Download} writes onPress={exportData} />
        </Card>
      </Section>
      <Section title="Delete your account">
        <Card>
          <Text muted>
            Your name, email, phone number, addresses and notes are removed from every shop. The shops keep
            what was sold and paid, for their accounts.
          </Text>
          <Loaded query={blockersQuery} skeleton={<Skeleton rows={1} height={44} />}>
            {({ items: blockers }) => (
              <>
                {blockers.length > 0 && <Text bold>To settle first</Text>}
                {blockers.map(({ kind, message, store }) => (
                  <Banner
                    key={`${store.id}:${kind}`}
                    title={message}
                    detail={[store.name, store.contactPhone || store.contactEmail]
                      .filter(Boolean)
                      .join(' · ')}
                  />
                ))}
                <Button
                  label="Delete my account"
                  kind="danger"
                  icon={Trash}
                  writes
                  disabled={blockers.length > 0}
                  opensSheet
                  onPress={() => setIsConfirming(true)}
                />
              </>
            )}
          </Loaded>
        </Card>
      </Section>
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
