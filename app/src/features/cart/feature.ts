import type { Feature } from '../../navigation/routes';

export const cart: Feature = {};
