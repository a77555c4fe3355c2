import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { dialPhoneNumber } from '../../data/open-url';
import { Button, type ButtonProps } from '../../ui/Button';

type CallButtonProps = { phone: string } & Pick<ButtonProps, 'large' | 'iconOnly'>;

export function CallButton({ phone, ...buttonProps }: CallButtonProps): ReactElement {
  return (
    <Button
      {...buttonProps}
      label="Call"
      kind="secondary"
      icon={Phone}
      onPress={() => dialPhoneNumber(phone)}
    />
  );
}
