import type { Feature } from '../../feature';

export const images: Feature = { routes: [] };
