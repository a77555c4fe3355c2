import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../ui/Confirm';
import { useSignOut } from '../auth/queries';

export function SignOutButton(): ReactElement {
  return (
    <ConfirmButton
      label="Sign out"
      icon={LogOut}
      kind="secondary"
      writes={false}
      question="Sign out?"
      consequence="Everything saved on this device for offline use is removed."
      onPress={useSignOut()}
    />
  );
}
