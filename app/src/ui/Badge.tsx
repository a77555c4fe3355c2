import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon size={14} color={ink} />}
      <Text size="caption" bold color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.card },
});
