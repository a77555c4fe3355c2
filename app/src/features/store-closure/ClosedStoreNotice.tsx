import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';

export function ClosedStoreNotice(): ReactElement {
  const go = useGo();
  return (
    <Card>
      <Banner
        icon={DoorClosed}
        title="This store has closed for good"
        detail="You can still read and download its records. Do that before you delete your account."
      />
      <Button label="Export your accounts" kind="secondary" onPress={() => go.to('AccountsExport')} />
      <Button label="Export orders and products" kind="secondary" onPress={() => go.to('Exports')} />
    </Card>
  );
}
