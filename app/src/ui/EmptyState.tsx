import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  detail: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, detail, action }: EmptyStateProps): ReactElement {
  return (
    <Stack pad="xxl" gap="lg" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} size={64} />
      <Stack gap="xs">
        <Text size="title" align="center">
          {title}
        </Text>
        <Text muted align="center">
          {detail}
        </Text>
      </Stack>
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 420 },
});
