import type { Feature } from '../../navigation/routes';

export const wallet: Feature = {};
