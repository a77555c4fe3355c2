import type { Feature } from '../../feature';

export const shop: Feature = { routes: [] };
