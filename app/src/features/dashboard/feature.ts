import type { Feature } from '../../navigation/routes';

export const dashboard: Feature = {};
