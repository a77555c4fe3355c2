import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { dialPhoneNumber, openUrl } from '../../data/open-url';
import { Badge } from '../../ui/Badge';
import { Card, RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useTask } from '../../ui/use-task';
import { usePolicies } from '../stores/queries';
import { StoreLogo } from '../stores/StoreLogo';

export function AboutShopScreen(): ReactElement {
  const { store } = useStore();
  const { contactPhone, contactEmail } = store;
  const policies = usePolicies();
  const [callShop] = useTask(() => dialPhoneNumber(contactPhone));
  const [emailShop] = useTask(() => openUrl(`mailto:${contactEmail}`));

  return (
    <Screen title={store.name} leading={<StoreLogo store={store} size={44} />}>
      <Section title="Contact us">
        <RowGroup>
          {contactPhone !== '' && (
            <ListRow title={contactPhone} leading={<IconTile icon={Phone} />} onPress={callShop} />
          )}
          {contactEmail !== '' && (
            <ListRow title={contactEmail} leading={<IconTile icon={Mail} />} onPress={emailShop} />
          )}
          {store.branches.map((branch) => (
            <ListRow
              key={branch.id}
              title={branch.name}
              subtitle={branch.address}
              leading={<IconTile icon={MapPin} />}
              trailing={!branch.open && <Badge label="Closed" />}
            />
          ))}
        </RowGroup>
      </Section>
      <Loaded query={policies} skeleton={<Skeleton rows={2} />}>
        {({ terms, privacyNotice }) => (
          <>
            <Policy title="Terms" body={terms} />
            <Policy title="Privacy notice" body={privacyNotice} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Policy({ title, body }: { title: string; body: string }): ReactElement | null {
  if (body === '') return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{body}</Text>
      </Card>
    </Section>
  );
}
