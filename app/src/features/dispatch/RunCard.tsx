import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/tokens';

interface RunCardProps {
  title: string;
  subtitle: string;
  icon?: LucideIcon;
  tone?: Tone;
  badges?: ReactNode;
  /** `StopRow` elements. */
  children: ReactNode;
}

/** Lays `RunCard` elements out in as many columns as fit. */
export function RunCardGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="md" align="flex-start">
      {children}
    </Row>
  );
}

export function RunCard({
  title,
  subtitle,
  icon = Bike,
  tone,
  badges,
  children,
}: RunCardProps): ReactElement {
  return (
    <View role="region" aria-label={title} style={styles.card}>
      <RowGroup>
        <Row pad="md" gap="md">
          <IconTile icon={icon} tone={tone} />
          <Stack fill gap="xs">
            <Row wrap>
              <Text bold role="heading" aria-level={2}>
                {title}
              </Text>
              {badges}
            </Row>
            <Text size="small" muted>
              {subtitle}
            </Text>
          </Stack>
        </Row>
        {children}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
