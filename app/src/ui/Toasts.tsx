import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useEffect, useId } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { dismissToast, type ToastAction, type ToastMessage, useToastStore } from '../data/toast';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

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

/** Keeps a toast below the header, so that Back can be pressed straight after a save. */
const HEADER_CLEARANCE = size.target + space.xl;
const VISIBILITY_MS = { success: 2500, info: 6000, error: 8000 };

/** The mounted `Toasts` elements, oldest first. */
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/** Rendered at the root and in each sheet, because a modal covers the root. Only the topmost one is active. */
export function Toasts(): ReactElement | null {
  const hostId = useId();
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);
  return isTopmost ? <ActiveToast /> : null;
}

function presentToast(toast: ToastMessage): void {
  const { type, message, action } = toast;
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: VISIBILITY_MS[type],
    onHide: () => dismissToast(toast),
  });
  // iOS does not implement `aria-live`.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

function ActiveToast(): ReactElement {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    presentToast(toast);
    return () => {
      // Unlike other toasts, an error does not move to the next host: its Retry would submit a closed form.
      if (toast.type === 'error') dismissToast(toast);
    };
  }, [toast]);
  return <Toast config={config} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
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
