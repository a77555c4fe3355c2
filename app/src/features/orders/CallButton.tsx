import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button';

type CallButtonProps = { phone: string } & Pick<ButtonProps, 'large' | 'iconOnly'>;

export function CallButton({ phone, ...buttonProps }: CallButtonProps): ReactElement {
  const url = `tel:${phone.replace(/[^\d+]/g, '')}`;
  return (
    <Button
      {...buttonProps}
      label="Call"
      kind="secondary"
      icon={Phone}
      onPress={() => Linking.openURL(url)}
    />
  );
}
