import type { Feature } from '../../navigation/routes';

export const stock: Feature = {};
