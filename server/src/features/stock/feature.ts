import type { Feature } from '../../feature';

export const stock: Feature = { routes: [] };
