import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '../data/toast';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

const LOOKS = {
  success: { icon: CircleCheck, tone: 'green' },
  error: { icon: CircleAlert, tone: 'red' },
  info: { icon: Bell, tone: 'blue' },
} as const;

type ToastCardProps = ToastConfigParams<{ action?: ToastAction }> & { look: keyof typeof LOOKS };

function ToastCard({ look, text1, isVisible, hide, props: { action } }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Row role="alert" aria-live="polite" pad="sm" gap="md" style={styles.toast}>
      <IconTile {...LOOKS[look]} />
      <Stack fill>
        <Text size="small" bold>
          {text1}
        </Text>
      </Stack>
      {action && (
        <Button
          label={action.label}
          kind="secondary"
          onPress={() => {
            hide();
            return action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const config: ToastConfig = {
  success: (toast) => <ToastCard {...toast} look="success" />,
  error: (toast) => <ToastCard {...toast} look="error" />,
  info: (toast) => <ToastCard {...toast} look="info" />,
};

export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const useStyles = themedStyles((theme) => ({
  toast: {
    width: '92%',
    maxWidth: 440,
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
  },
}));
