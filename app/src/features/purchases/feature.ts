import type { Feature } from '../../navigation/routes';

export const purchases: Feature = {};
