import type { Feature } from '../../feature';

export const riders: Feature = { routes: [] };
