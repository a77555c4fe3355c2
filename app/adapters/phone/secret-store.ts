import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../../src/ports/ports';

const service = 'grocer.session';

export const keychainSecretStore: SecretStore = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(value) {
    // Readable while the screen is locked during a delivery run, and excluded from backups.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', value, { service, accessible });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
