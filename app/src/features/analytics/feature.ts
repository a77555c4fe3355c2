import type { Feature } from '../../navigation/routes';

export const analytics: Feature = {};
