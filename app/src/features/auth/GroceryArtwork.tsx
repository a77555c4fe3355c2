import Apple from 'lucide-react-native/icons/apple';
import Carrot from 'lucide-react-native/icons/carrot';
import Croissant from 'lucide-react-native/icons/croissant';
import Grape from 'lucide-react-native/icons/grape';
import Milk from 'lucide-react-native/icons/milk';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Stack';
import { themedStyles, useIsTablet } from '../../ui/theme';
import { space } from '../../ui/tokens';

const GROCERIES = [
  { icon: Apple, tone: 'red' },
  { icon: Croissant, tone: 'amber' },
  { icon: Carrot, tone: 'green' },
  { icon: Milk, tone: 'blue' },
  { icon: Grape, tone: 'violet' },
] as const;

/** A decorative market stall, with its awning in the theme's colour. */
export function GroceryArtwork(): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <Card aria-hidden pad="none" gap="none">
      <Row gap="none">
        {Array.from({ length: isTablet ? 15 : 9 }, (_, index) => (
          <View key={index} style={[styles.stripe, index % 2 === 1 && styles.paleStripe]} />
        ))}
      </Row>
      <Row pad={isTablet ? 'xl' : 'lg'} gap="none" justify="space-between">
        {GROCERIES.map((grocery) => (
          <IconTile key={grocery.tone} {...grocery} size={isTablet ? 88 : 48} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  stripe: {
    flex: 1,
    height: 44,
    borderBottomLeftRadius: space.xl,
    borderBottomRightRadius: space.xl,
    backgroundColor: theme.primary,
  },
  paleStripe: { backgroundColor: theme.accentTint },
}));
