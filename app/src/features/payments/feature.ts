import type { Feature } from '../../navigation/routes';

export const payments: Feature = {};
