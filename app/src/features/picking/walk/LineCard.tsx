import { formatPackSize } from '@grocer/core/catalog/pack-size';
import { formatItem } from '@grocer/core/picking/item-changes';
import { getRequiredScanCount } from '@grocer/core/picking/match-scan';
import type { WalkLine } from '@grocer/core/picking/walk';
import { formatQuantity, multiplyQuantities } from '@grocer/core/quantity';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { RowGroup } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { ProductPicture } from '../../catalog/ProductPicture';
import { getCrateTone } from './CrateBadge';
import { describePick } from './describe-pick';

/** At a font scale of 1. The picture shrinks to make room for larger text. */
const PICTURE_WIDTH = 132;

export function LineCard({ line, scanCount }: { line: WalkLine; scanCount: number }): ReactElement {
  const { order, item, components } = line;
  const crateTone = useTheme().tones[getCrateTone(order)];
  const isPicked = item.pickedQty !== null;

  return (
    <Stack gap="sm" role="region" aria-label="Current item" aria-live="polite">
      <RowGroup>
        <Row pad="md" justify="space-between" style={{ backgroundColor: crateTone.tint }}>
          <Text size="title" figures color={crateTone.ink}>
            Crate {order.crateNumber}
          </Text>
          <Text size="small" color={crateTone.ink} numberOfLines={1}>
            #{order.number} · {order.contactName}
          </Text>
        </Row>
        <ProductSummary line={line} />
        {components.map((part) => (
          <ListRow
            key={part.productId}
            title={formatItem(multiplyQuantities(part.qty, item.qty), part)}
            trailing={part.product.shelf !== '' && <Badge label={part.product.shelf} icon={MapPin} />}
          />
        ))}
      </RowGroup>
      {item.pickerNote !== '' && (
        <Banner icon={MessageSquareText} title="Customer's note" detail={item.pickerNote} />
      )}
      {!isPicked && scanCount > 0 && (
        <Banner
          tone="blue"
          icon={ScanBarcode}
          title={`${scanCount} of ${getRequiredScanCount(line)} scanned`}
        />
      )}
      {isPicked && (
        <Banner tone={item.isShort ? 'amber' : 'green'} icon={CircleCheck} title={describePick(line)} />
      )}
    </Stack>
  );
}

function ProductSummary({ line: { item, product } }: { line: WalkLine }): ReactElement {
  const theme = useTheme();
  const pictureWidth = PICTURE_WIDTH / useWindowDimensions().fontScale;
  const details = [product.brand, product.packSize && formatPackSize(product.packSize)].filter(Boolean);
  return (
    <Row pad="md" gap="lg">
      <ProductPicture image={item.image} categoryIcon={item.categoryIcon} width={pictureWidth} />
      <Stack fill gap="xs" align="flex-start">
        {product.shelf !== '' && (
          <Row gap="xs">
            <MapPin size={18} color={theme.muted} />
            <Text bold muted>
              {product.shelf}
            </Text>
          </Row>
        )}
        <Text size="title">{item.name}</Text>
        {details.length > 0 && <Text muted>{details.join(' · ')}</Text>}
        <Text size="display">{item.sellByWeight ? formatQuantity(item.qty, item) : `× ${item.qty}`}</Text>
        {!item.allowSubstitute && <Badge label="No substitute" icon={Ban} />}
      </Stack>
    </Row>
  );
}
