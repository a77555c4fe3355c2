import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';

export function UnseenBadge(): ReactElement {
  return <Badge label="Not seen yet" tone="amber" icon={EyeOff} />;
}
