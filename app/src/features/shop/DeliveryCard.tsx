import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from '../../data/current-store';
import { type Format, useFormat } from '../../data/use-format';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CurrentAddressSheet } from '../address-book/CurrentAddressSheet';
import { useSavedAddresses } from '../address-book/queries';
import { type DeliveryArea, useCurrentDeliveryArea } from '../cart/use-delivery-area';

export function DeliveryCard(): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isGuest = useStore().userId === null;
  const area = useCurrentDeliveryArea();

  return (
    <Stack gap="sm">
      <Card pad="none" gap="none" style={styles.card}>
        <View style={styles.address}>
          {isGuest ? (
            <Detail icon={Bike} label="Delivery" value={describeFee(area, format)} />
          ) : (
            <AddressButton />
          )}
        </View>
        <View style={styles.slot}>
          <Detail icon={Clock} label="Next free slot" value={describeNextSlot(area, format)} />
        </View>
      </Card>
      {area.refusalMessage !== undefined && <Banner icon={MapPinOff} title={area.refusalMessage} />}
    </Stack>
  );
}

function AddressButton(): ReactElement {
  const { accent } = useTheme();
  const address = useSavedAddresses().data?.[0]?.address ?? 'Add your address';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`Deliver to: ${address}`} onPress={() => setIsSheetOpen(true)}>
        <Detail icon={MapPin} label="Deliver to" value={address} color={accent} />
      </Touchable>
      {isSheetOpen && <CurrentAddressSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface DetailProps {
  icon: LucideIcon;
  label: string;
  value: string;
  color?: string;
}

function Detail({ icon: Icon, label, value, color }: DetailProps): ReactElement {
  return (
    <View style={useStyles().detail}>
      <Row gap="xs">
        <Icon size={14} color={useTheme().muted} />
        <Text size="caption" muted>
          {label}
        </Text>
      </Row>
      <Text size="small" bold color={color} numberOfLines={1}>
        {value}
      </Text>
    </View>
  );
}

function describeFee({ terms }: DeliveryArea, format: Format): string {
  if (!terms) return '–';
  return terms.fee === 0 ? 'Free nearby' : `From ${format.money(terms.fee)}`;
}

function describeNextSlot({ nextSlot, refusalMessage }: DeliveryArea, format: Format): string {
  if (nextSlot === undefined || refusalMessage) return '–';
  return nextSlot ? format.slot(nextSlot) : 'None right now';
}

const useStyles = themedStyles((theme) => ({
  card: { flexDirection: 'row' },
  address: { flex: 1 },
  slot: { minWidth: '50%', maxWidth: '60%', borderStartWidth: 1, borderColor: theme.border },
  detail: { gap: 2, padding: space.md },
}));
