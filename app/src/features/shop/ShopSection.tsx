import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface ShopSectionProps {
  title: string;
  onSeeAll: () => void;
  children: ReactNode;
}

export function ShopSection({ title, onSeeAll, children }: ShopSectionProps): ReactElement {
  const { accent } = useTheme();
  return (
    <Stack role="region" aria-label={title} gap="xs" style={styles.section}>
      <Row justify="space-between">
        <Text size="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Touchable aria-label={`See all: ${title}`} onPress={onSeeAll} style={styles.seeAll}>
          <Text size="small" bold color={accent}>
            See all
          </Text>
          <ChevronRight size={16} color={accent} />
        </Touchable>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding that the 44-point target adds above the heading.
  section: { marginTop: -space.sm },
  seeAll: { flexDirection: 'row', alignItems: 'center', minHeight: size.target, paddingStart: space.sm },
});
