import type { SetupProgress } from '@grocer/core/dashboard/api';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Share2 from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { type Go, useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useSetupProgress } from './queries';

interface SetupStep {
  key: keyof SetupProgress;
  title: string;
  hint: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Shown to owners until the first order, and again whenever no branch is able to take one. */
export function SetupChecklist(): ReactElement | null {
  const go = useGo();
  const { store, role } = useStore();
  const progress = useSetupProgress().data;
  if (!progress || role !== 'owner') return null;

  const steps = listSteps(go, store.code);
  const doneCount = steps.filter(({ key }) => progress[key]).length;
  if (doneCount === steps.length) return null;

  return (
    <Section
      title="Get ready to take orders"
      action={<Text size="small" muted>{`${doneCount} of ${steps.length} done`}</Text>}
    >
      <RowGroup>
        {steps.map(({ key, title, hint, icon, onPress }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={progress[key] ? 'Done' : hint}
            leading={progress[key] ? <IconTile icon={Check} tone="green" /> : <IconTile icon={icon} />}
            onPress={onPress}
          />
        ))}
      </RowGroup>
      {!progress.hasProductInStock && (
        <Button
          label="Import your products"
          kind="secondary"
          icon={FileUp}
          onPress={() => go.to('Imports')}
        />
      )}
    </Section>
  );
}

function listSteps(go: Go, storeCode: string): SetupStep[] {
  return [
    {
      key: 'isOpen',
      title: 'Open your branch',
      hint: 'A closed branch takes no orders.',
      icon: Store,
      onPress: () => go.to('Branches'),
    },
    {
      key: 'hasPaymentMethod',
      title: 'Choose how customers pay',
      hint: 'Switch on at least one way to pay.',
      icon: Wallet,
      onPress: () => go.to('PaymentMethods'),
    },
    {
      key: 'hasProductInStock',
      title: 'Stock your shelves',
      hint: 'Add a product and its stock.',
      icon: Apple,
      onPress: () => go.toTab('Products'),
    },
    {
      key: 'hasZone',
      title: 'Draw a delivery zone',
      hint: 'Where you deliver, and for what fee.',
      icon: MapPinned,
      onPress: () => go.to('DeliveryZones'),
    },
    {
      key: 'hasSlot',
      title: 'Add delivery slots',
      hint: 'The times when you deliver.',
      icon: Clock,
      onPress: () => go.to('DeliverySlots'),
    },
    {
      key: 'hasOrder',
      title: 'Take your first order',
      hint: `Give customers the code ${storeCode}.`,
      icon: Share2,
      onPress: () => go.to('StoreSettings'),
    },
  ];
}
