import type { CategoryIcon } from '@grocer/core/catalog/category';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Beef from 'lucide-react-native/icons/beef';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Flower from 'lucide-react-native/icons/flower';
import Gift from 'lucide-react-native/icons/gift';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Milk from 'lucide-react-native/icons/milk';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Soup from 'lucide-react-native/icons/soup';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import type { Tone } from '../../ui/tokens';

export const CATEGORY_LOOKS: Record<CategoryIcon, { icon: LucideIcon; tone: Tone }> = {
  basket: { icon: ShoppingBasket, tone: 'amber' },
  fruit: { icon: Apple, tone: 'red' },
  vegetables: { icon: Carrot, tone: 'green' },
  dairy: { icon: Milk, tone: 'blue' },
  eggs: { icon: Egg, tone: 'amber' },
  bakery: { icon: Croissant, tone: 'amber' },
  meat: { icon: Beef, tone: 'red' },
  fish: { icon: Fish, tone: 'teal' },
  pantry: { icon: Wheat, tone: 'amber' },
  tins: { icon: Soup, tone: 'red' },
  frozen: { icon: Snowflake, tone: 'blue' },
  snacks: { icon: Cookie, tone: 'violet' },
  sweets: { icon: Candy, tone: 'violet' },
  drinks: { icon: CupSoda, tone: 'teal' },
  coffee: { icon: Coffee, tone: 'amber' },
  wine: { icon: Wine, tone: 'violet' },
  household: { icon: SprayCan, tone: 'blue' },
  health: { icon: HeartPulse, tone: 'teal' },
  baby: { icon: Baby, tone: 'violet' },
  pets: { icon: PawPrint, tone: 'green' },
  flowers: { icon: Flower, tone: 'red' },
  gifts: { icon: Gift, tone: 'green' },
};
