import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/Button';
import { ShiftsSheet } from './ShiftsSheet';

export function ShiftsButton({ branchId }: { branchId?: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Shifts" kind="secondary" icon={Users} opensSheet onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ShiftsSheet branchId={branchId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
