import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { lazy } from 'react';
import type { AppPorts } from '../../src';
import { BarcodeCamera } from './BarcodeCamera';
import { webLocation } from './location';
import { webNavigators } from './navigators';
import { pickFile } from './pick-file';
import { pickImage, takePhoto } from './pick-image';
import { playAlert } from './play-alert';
import { printHtml } from './print-html';
import { webPush } from './push';
import { saveFile } from './save-file';
import { shareLink } from './share-link';
import { WebDateTimeInput } from './WebDateTimeInput';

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
    const controller = new AbortController();
    const reportStatus = (): void => onChange(navigator.onLine);
    for (const event of ['online', 'offline'])
      addEventListener(event, reportStatus, { signal: controller.signal });
    return () => controller.abort();
  },
  pickImage,
  takePhoto,
  pickFile,
  saveFile,
  printHtml,
  shareLink,
  location: webLocation,
  playAlert,
  push: webPush,
  BarcodeCamera,
  startMonitor: async (settings) => (await import('./datadog')).startDatadog(settings),
  MapSurface: lazy(async () => ({ default: (await import('./WebMap')).WebMap })),
  DateTimeInput: WebDateTimeInput,
  navigators: webNavigators,
};
