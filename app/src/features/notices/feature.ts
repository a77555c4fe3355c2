import type { Feature } from '../../navigation/routes';

export const notices: Feature = {};
