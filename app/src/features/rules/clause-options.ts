import type { Condition, Effect } from '@grocer/core/rules/rule';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bike from 'lucide-react-native/icons/bike';
import Coins from 'lucide-react-native/icons/coins';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hash from 'lucide-react-native/icons/hash';
import IdCard from 'lucide-react-native/icons/id-card';
import type { Tone } from '../../ui/tokens';

interface ConditionOption {
  label: string;
  /** The start of the clause, which its fields complete. */
  opening: string;
  initialValue: Condition;
}

export const CONDITION_OPTIONS: Record<Condition['kind'], ConditionOption> = {
  products: {
    label: 'A product or category in the cart',
    opening: 'the cart has',
    initialValue: { kind: 'products', selection: { productIds: [], categoryIds: [] } },
  },
  subtotal: {
    label: 'The subtotal',
    opening: 'the subtotal',
    initialValue: { kind: 'subtotal', comparison: 'under', amount: 0 },
  },
  day: {
    label: 'The day of the slot',
    opening: 'the slot is on',
    initialValue: { kind: 'day', weekdays: [] },
  },
  time: {
    label: 'The time of the slot',
    opening: 'the slot starts',
    initialValue: { kind: 'time', from: '18:00', to: '22:00' },
  },
  zone: { label: 'The delivery zone', opening: 'the zone is', initialValue: { kind: 'zone', ids: [] } },
  branch: { label: 'The branch', opening: 'the branch is', initialValue: { kind: 'branch', ids: [] } },
  payment_method: {
    label: 'The payment method',
    opening: 'the payment is',
    initialValue: { kind: 'payment_method', ids: [] },
  },
  first_order: {
    label: 'A first order',
    opening: "it's the customer's first order",
    initialValue: { kind: 'first_order' },
  },
};

export const EFFECT_OPTIONS: Record<Effect['kind'], { label: string; icon: LucideIcon; tone: Tone }> = {
  add_fee: { label: 'Add a fee', icon: Coins, tone: 'amber' },
  free_delivery: { label: 'Make delivery free', icon: Bike, tone: 'green' },
  limit_quantity: { label: 'Limit a quantity', icon: Hash, tone: 'teal' },
  hide_payment_method: { label: 'Hide a payment method', icon: EyeOff, tone: 'violet' },
  age_check: { label: 'Ask for an age check', icon: IdCard, tone: 'blue' },
  refuse: { label: 'Refuse the order', icon: Ban, tone: 'red' },
};
