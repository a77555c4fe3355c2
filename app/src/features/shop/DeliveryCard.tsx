import { useFocusEffect } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useStore } from '../../data/current-store';
import { markStale } from '../../data/live';
import { type Format, useFormat } from '../../data/use-format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { createLazyComponent } from '../../ui/lazy-component';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { type Destination, useCollectionBranches, useDestination } from '../address-book/use-destination';
import { useCurrentDeliveryArea } from '../cart/DeliveryAreaProvider';
import type { DeliveryArea } from '../cart/use-delivery-area';

const CurrentAddressSheet = createLazyComponent(
  'CurrentAddressSheet',
  async () => (await import('../address-book/CurrentAddressSheet')).CurrentAddressSheet,
);
const GuestAddressSheet = createLazyComponent(
  'GuestAddressSheet',
  async () => (await import('../address-book/GuestAddressSheet')).GuestAddressSheet,
);

/** With less room than this for the address, at a font scale of 1, the next slot wraps below it. */
const MIN_COLUMN_WIDTH = 110;

// No live event reports a passed cut-off or another customer's booking.
const refetchNextSlot = (): void => markStale('delivery');

export function DeliveryCard(): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { accent } = useTheme();
  const columnStyle = { flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale };
  const area = useCurrentDeliveryArea();
  const detail = describeDestination(useDestination(), area, format);
  const hasCollection = useCollectionBranches().length > 0;
  const DestinationSheet = useStore().userId === null ? GuestAddressSheet : CurrentAddressSheet;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  useFocusEffect(refetchNextSlot);

  return (
    <Stack gap="sm">
      <Card pad="none" gap="none" style={styles.card}>
        <View style={[styles.address, columnStyle]}>
          <Touchable aria-label={`${detail.label}: ${detail.value}`} opensSheet onPress={openSheet}>
            <Detail {...detail} color={accent} />
          </Touchable>
        </View>
        <View style={styles.slot}>
          <Detail icon={Clock} label="Next free slot" value={describeNextSlot(area, format)} />
        </View>
      </Card>
      {area.refusalMessage !== undefined && (
        <Banner
          icon={MapPinOff}
          title={area.refusalMessage}
          action={hasCollection && <Button label="Collect" kind="secondary" opensSheet onPress={openSheet} />}
        />
      )}
      {isSheetOpen && <DestinationSheet onClose={() => setIsSheetOpen(false)} />}
    </Stack>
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

function describeDestination(
  destination: Destination | undefined,
  area: DeliveryArea,
  format: Format,
): DetailProps {
  if (destination?.collectionBranch)
    return { icon: Store, label: 'Collect from', value: destination.collectionBranch.name };
  return {
    icon: MapPin,
    label: describeFee(area, format),
    value: destination?.address?.address ?? 'Add your address',
  };
}

function describeFee({ terms, hasExactTerms, refusalMessage }: DeliveryArea, format: Format): string {
  if (!terms || refusalMessage) return 'Deliver to';
  if (terms.fee === 0) return hasExactTerms ? 'Free delivery to' : 'Free delivery nearby';
  const fee = format.money(terms.fee);
  return hasExactTerms ? `${fee} delivery to` : `Delivery from ${fee}`;
}

function describeNextSlot({ nextSlot, refusalMessage }: DeliveryArea, format: Format): string {
  if (nextSlot === undefined || refusalMessage) return '–';
  return nextSlot ? format.slot(nextSlot) : 'None right now';
}

const useStyles = themedStyles((theme) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  address: { flexGrow: 1, flexShrink: 1 },
  slot: {
    minWidth: '50%',
    maxWidth: '100%',
    marginStart: -1,
    borderStartWidth: 1,
    borderColor: theme.border,
  },
  detail: { gap: 2, padding: space.md },
}));
