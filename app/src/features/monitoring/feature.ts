import type { Feature } from '../../navigation/routes';

export const monitoring: Feature = {};
