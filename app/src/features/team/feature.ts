import type { Feature } from '../../navigation/routes';

export const team: Feature = {};
