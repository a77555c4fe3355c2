import type { Settings } from '../settings';

export function canCreateStore({ storeCreators }: Settings, email: string): boolean {
  return storeCreators === 'anyone' || storeCreators.includes(email);
}
