import type { Feature } from '../../feature';

export const wallet: Feature = { routes: [] };
