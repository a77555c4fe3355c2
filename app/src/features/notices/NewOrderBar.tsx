import { plural } from '@grocer/core/words';
import { useIsFocused } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SurroundingsContext } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { type OrderAlert, useOrderAlertStore } from './NewOrderAlert';
import { useMarkOrdersSeen } from './queries';

export function NewOrderBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const alert = useOrderAlertStore((state) => state.alert);
  return isFocused && alert ? <AlertBanner {...alert} /> : null;
}

function AlertBanner({ count, latestNumber }: OrderAlert): ReactElement {
  const go = useGo();
  const { tint } = useTheme().tones.blue;
  const insets = useSafeAreaInsets();
  const bottomInset = use(SurroundingsContext).aboveTabBar ? 0 : insets.bottom;
  const markOrdersSeen = useMarkOrdersSeen();
  const dismissAlert = (): Promise<unknown> => markOrdersSeen({ latestNumber });

  async function showOrders(): Promise<void> {
    go.toTab('Orders', { screen: 'new' });
    await dismissAlert();
  }

  return (
    // The negative margin covers the safe-area padding of the screen above it.
    <View style={{ marginTop: -bottomInset, paddingBottom: bottomInset, backgroundColor: tint }}>
      <Banner
        tone="blue"
        icon={BellRing}
        title={`${plural(count, 'order has', 'orders have')} come in`}
        action={
          <Row>
            <Button label="Silence" kind="secondary" icon={BellOff} iconOnly onPress={dismissAlert} />
            <Button label="Show" onPress={showOrders} />
          </Row>
        }
      />
    </View>
  );
}
