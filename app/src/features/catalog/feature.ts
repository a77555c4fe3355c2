import type { Feature } from '../../navigation/routes';

export const catalog: Feature = {};
