import type { CategoryIcon } from '@grocer/core/catalog/category';
import { HOME_SECTION_LABELS, type HomeSection, type Layout } from '@grocer/core/stores/layout';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { ProductPicture } from '../catalog/ProductPicture';
import { type StoreBrand, StoreLogo } from '../stores/StoreLogo';

const DEFAULT_ICONS: CategoryIcon[] = ['dairy', 'bakery', 'eggs', 'coffee'];
const SECTION_ICONS: Partial<Record<HomeSection, CategoryIcon[]>> = {
  categories: ['fruit', 'dairy', 'pantry', 'household'],
  fresh: ['vegetables', 'fruit', 'fish', 'flowers'],
  bundles: ['basket', 'gifts', 'vegetables', 'wine'],
  newest: ['snacks', 'drinks', 'frozen', 'sweets'],
};

/** A schematic of the shop's home screen, drawn from values that may not be saved yet. */
export function ShopPreview({ brand, layout }: { brand: StoreBrand; layout: Layout }): ReactElement {
  const styles = useStyles();
  const { onPrimary } = useTheme();
  const sectionLabels = layout.homeSections.map((section) => HOME_SECTION_LABELS[section]);

  return (
    <Card
      role="img"
      aria-label={`Your shop as a ${layout.productView}: ${sectionLabels.join(', ')}`}
      gap="lg"
    >
      <Row gap="md">
        <StoreLogo store={brand} />
        <Text size="title" numberOfLines={1}>
          {brand.name}
        </Text>
      </Row>
      {layout.homeSections.map((section) => (
        <Stack key={section} gap="sm">
          <Text size="small" bold>
            {HOME_SECTION_LABELS[section]}
          </Text>
          <SectionContent section={section} productView={layout.productView} />
        </Stack>
      ))}
      <Stack pad="sm" style={styles.cartBar}>
        <Text size="small" bold align="center" color={onPrimary}>
          View cart
        </Text>
      </Stack>
    </Card>
  );
}

function SectionContent({
  section,
  productView,
}: { section: HomeSection } & Pick<Layout, 'productView'>): ReactElement {
  const hasProducts = section !== 'categories';
  const icons = SECTION_ICONS[section] ?? DEFAULT_ICONS;

  if (hasProducts && productView === 'list') {
    return (
      <Stack gap="xs">
        {icons.slice(0, 2).map((icon) => (
          <Row key={icon}>
            <ProductPicture image={null} categoryIcon={icon} width={40} />
            <Stack fill>
              <ProductCaption />
            </Stack>
          </Row>
        ))}
      </Stack>
    );
  }
  return (
    <Row>
      {icons.map((icon) => (
        <Stack key={icon} fill gap="xs">
          <ProductPicture image={null} categoryIcon={icon} width="100%" />
          {hasProducts && <ProductCaption />}
        </Stack>
      ))}
    </Row>
  );
}

function ProductCaption(): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.textLine} />
      <View style={styles.addButton}>
        <Plus size={14} color={useTheme().onPrimary} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  textLine: { flex: 1, height: space.sm, borderRadius: space.xs, backgroundColor: theme.border },
  addButton: { padding: space.xs, borderRadius: radius.card, backgroundColor: theme.primary },
  cartBar: { borderRadius: radius.control, backgroundColor: theme.primary },
}));
