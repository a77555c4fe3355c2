import './message-event-polyfill';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App, type AppPorts } from '../../src';

export function registerApp(ports: AppPorts): void {
  AppRegistry.registerComponent(appName, () => () => createElement(App, { ports }));
}
