import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppPorts } from '../../src';

const SESSION_KEY = 'grocer.session';

export const webPorts: AppPorts = {
  serverUrl: location.origin,
  clock: { now: () => new Date() },
  storage: createAsyncStorage('grocer'),
  secret: {
    read: async () => localStorage.getItem(SESSION_KEY),
    write: async (value) => localStorage.setItem(SESSION_KEY, value),
    clear: async () => localStorage.removeItem(SESSION_KEY),
  },
  watchNetwork(onChange) {
    const watching = new AbortController();
    const report = (): void => onChange(navigator.onLine);
    for (const event of ['online', 'offline']) addEventListener(event, report, { signal: watching.signal });
    return () => watching.abort();
  },
};
