import type { Feature } from '../../navigation/routes';

export const checkout: Feature = {};
