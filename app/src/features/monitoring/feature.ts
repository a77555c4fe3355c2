import type { Feature } from '../../navigation/routes';
import { StoreMonitoring } from './StoreMonitoring';

export const monitoring: Feature = { Background: StoreMonitoring };
