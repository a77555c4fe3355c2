import type { Person } from '@grocer/dev/fixtures/person';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { act, render } from '@testing-library/react-native/pure';
import { randomUUID } from 'node:crypto';
import { Linking, View } from 'react-native';
import { phoneNavigators } from '../../adapters/phone/navigators';
import { PhoneDateTimeInput } from '../../adapters/phone/PhoneDateTimeInput';
import { App, type AppPorts } from '../../src';

export const site = { url: process.env.TEST_SERVER_URL };

const urlListeners = new Set<(event: { url: string }) => void>();

/** Stand-ins for the device. The server is real. */
export function createTestPorts(person: Person | null): AppPorts {
  let secretValue = person && JSON.stringify({ token: person.token, user: person });
  return {
    serverUrl: site.url,
    clock: { now: () => new Date() },
    storage: createAsyncStorage(randomUUID()),
    secret: {
      read: async () => secretValue,
      write: async (value) => void (secretValue = value),
      clear: async () => void (secretValue = null),
    },
    watchNetwork: () => () => undefined,
    pickImage: async () => undefined,
    takePhoto: async () => undefined,
    pickFile: async () => undefined,
    saveFile: async () => undefined,
    printHtml: async () => undefined,
    shareLink: async () => 'share-sheet',
    location: { getPosition: async () => undefined, startTracking: () => () => undefined },
    playAlert: () => undefined,
    BarcodeCamera: () => <View />,
    MapSurface: ({ annotations }) =>
      annotations.map(({ id, label, content }) => (
        <View key={id} aria-label={label}>
          {content}
        </View>
      )),
    DateTimeInput: PhoneDateTimeInput,
    navigators: phoneNavigators,
    startMonitor: () => Promise.reject(new Error('Monitoring is not configured')),
  };
}

/** Starts the app as `person`, as if it had been opened by a link to `path`. */
export async function renderApp(person: Person | null, path = '', ports: Partial<AppPorts> = {}) {
  jest.mocked(Linking).getInitialURL.mockResolvedValue(`grocer://${path}`);
  jest.mocked(Linking).addEventListener.mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => void urlListeners.delete(listener) };
  });
  return render(<App ports={{ ...createTestPorts(person), ...ports }} />);
}

/** Delivers a link to `path` to the running app. */
export async function openLink(path: string) {
  await act(() => urlListeners.forEach((listener) => listener({ url: `${site.url}/${path}` })));
}
