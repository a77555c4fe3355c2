import type { SetupProgress } from '@grocer/core/dashboard/api';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Clock from 'lucide-react-native/icons/clock';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Percent from 'lucide-react-native/icons/percent';
import Share2 from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Go } from '../../navigation/use-go';

export interface SetupStep {
  title: string;
  hint: string;
  icon: LucideIcon;
  isDone: boolean;
  onPress: () => void;
}

export function listStoreSteps(go: Go, progress: SetupProgress): SetupStep[] {
  return [
    {
      title: 'Open your branch',
      hint: 'A closed branch takes no orders.',
      icon: Store,
      isDone: progress.isOpen,
      onPress: () => go.to('Branches'),
    },
    {
      title: 'Choose how customers pay',
      hint: 'Switch on at least one way to pay.',
      icon: Wallet,
      isDone: progress.hasPaymentMethod,
      onPress: () => go.to('PaymentMethods'),
    },
    ...listBranchSteps(go, progress),
    {
      title: 'Check your tax',
      hint: 'Your rate, and what receipts say.',
      icon: Percent,
      isDone: progress.billingConfirmed,
      onPress: () => go.to('BillingSettings'),
    },
    {
      title: 'Take your first order',
      hint: 'Share your link, or print a poster.',
      icon: Share2,
      isDone: progress.hasOrder,
      onPress: () => go.to('ShareShop'),
    },
  ];
}

export function listBranchSteps(go: Go, progress: SetupProgress): SetupStep[] {
  const { branchId, hasProduct, hasZone } = progress;
  const stockStep: SetupStep = {
    title: 'Stock your shelves',
    hint: hasProduct ? 'Say how many of each product you have.' : 'Add a product and its stock.',
    icon: Apple,
    isDone: progress.hasProductInStock,
    onPress: () => (hasProduct ? go.to('GoodsIn', { branchId }) : go.toTab('Products')),
  };
  const zoneStep: SetupStep = {
    title: 'Draw a delivery zone',
    hint: 'Where you deliver, and for what fee.',
    icon: MapPinned,
    isDone: hasZone,
    onPress: () => (hasZone ? go.to('DeliveryZones') : go.to('NewZone', { branchId })),
  };
  const slotStep: SetupStep = {
    title: 'Add delivery slots',
    hint: 'The times that customers can book.',
    icon: Clock,
    isDone: progress.hasSlot,
    onPress: () => go.to('DeliverySlots', { branchId }),
  };
  const isCollectionOnly = progress.offersCollection && !hasZone;
  return isCollectionOnly ? [stockStep, slotStep] : [stockStep, zoneStep, slotStep];
}
