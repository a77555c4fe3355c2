import type { Feature } from '../../navigation/routes';
import { StockLevelListener } from './use-live-stock';

export const catalog: Feature = { Background: StockLevelListener };
