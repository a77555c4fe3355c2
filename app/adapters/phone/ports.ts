import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import type { AppPorts } from '../../src';
import { BarcodeCamera } from './BarcodeCamera';
import { phoneLocation } from './location';
import { phoneNavigators } from './navigators';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { PhoneMap } from './PhoneMap';
import { pickFile } from './pick-file';
import { pickImage, takePhoto } from './pick-image';
import { playAlert } from './play-alert';
import { printHtml } from './print-html';
import { saveFile } from './save-file';
import { keychainSecretStore } from './secret-store';
import { shareLink } from './share-link';

export function createPhonePorts(serverUrl: string): AppPorts {
  // By default NetInfo polls a Google host. The app probes its own server instead.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    serverUrl,
    clock: { now: () => new Date() },
    storage: createAsyncStorage('grocer'),
    secret: keychainSecretStore,
    watchNetwork: (onChange) => addNetworkListener(({ isConnected }) => onChange(isConnected !== false)),
    pickImage,
    takePhoto,
    pickFile,
    saveFile,
    printHtml,
    shareLink,
    location: phoneLocation,
    playAlert,
    BarcodeCamera,
    startMonitor: async (settings) => (await import('./datadog')).startDatadog(settings),
    MapSurface: PhoneMap,
    DateTimeInput: PhoneDateTimeInput,
    navigators: phoneNavigators,
  };
}
