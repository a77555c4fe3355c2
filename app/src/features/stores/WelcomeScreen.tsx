import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useSignOut } from '../auth/queries';
import { GroceryArtwork } from '../auth/GroceryArtwork';
import { Invitations } from './Invitations';

export function WelcomeScreen(): ReactElement {
  const go = useGo();
  const { account } = useAccount();
  return (
    <Screen
      title="Welcome"
      subtitle={account.email}
      actions={<Button label="Sign out" kind="plain" onPress={useSignOut()} />}
    >
      <GroceryArtwork />
      <Invitations />
      <Row gap="lg" align="stretch" wrap>
        {account.canCreateStore && (
          <ChoiceCard
            icon={Store}
            tone="green"
            title="Create store"
            detail="Put your grocery online, with its products, deliveries and payments."
            onPress={() => go.to('CreateStore')}
          />
        )}
        <ChoiceCard
          icon={ShoppingBasket}
          tone="amber"
          title="Shop at a store"
          detail="Enter the code that your grocer gave you, and fill your cart."
          onPress={() => go.to('JoinStore')}
        />
      </Row>
      {!account.canCreateStore && (
        <Text muted align="center">
          Want to open a store of your own? Ask whoever runs this service to allow your email address.
        </Text>
      )}
      <Button label="Your data" kind="plain" onPress={() => go.to('YourData')} />
    </Screen>
  );
}

interface ChoiceCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

function ChoiceCard({ icon, tone, title, detail, onPress }: ChoiceCardProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.choice}>
      <Card style={styles.card}>
        <Row justify="space-between">
          <IconTile icon={icon} tone={tone} size={56} />
          <ArrowRight size={20} color={useTheme().muted} />
        </Row>
        <Stack gap="xs">
          <Text size="title">{title}</Text>
          <Text muted>{detail}</Text>
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: 260 }, card: { flexGrow: 1 } });
