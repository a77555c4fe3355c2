import type { Feature } from '../../feature';

export const cart: Feature = { routes: [] };
