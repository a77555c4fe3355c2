import type { Feature } from '../../navigation/routes';

export const delivery: Feature = {};
