import type { Feature } from '../../navigation/routes';

export const cards: Feature = {};
