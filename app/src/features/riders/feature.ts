import type { Feature } from '../../navigation/routes';

export const riders: Feature = {};
