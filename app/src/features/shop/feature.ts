import type { Feature } from '../../navigation/routes';

export const shop: Feature = {};
