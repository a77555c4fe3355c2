import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getSurfaceStyle } from './memoize-style';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Swaps the tone's two colours, so that the badge stands out on a picture. */
  solid?: boolean;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  solid,
}: BadgeProps): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  const [color, backgroundColor] = solid ? [tint, ink] : [ink, tint];
  return (
    <Row gap="xs" style={[styles.badge, getSurfaceStyle(backgroundColor)]}>
      {Icon && <Icon size={14} color={color} />}
      <Text size="caption" bold color={color}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
