import { mountApp } from '@grocer/app/adapters/web/mount-app';
import { webPorts } from '@grocer/app/adapters/web/ports';
import { Dimensions } from 'react-native';
import { listScreens } from '../app/list-screens';
import { standIns } from '../app/stand-ins';

// For the screenshot tool and the accessibility test, because the registry cannot be imported under Node.
Object.assign(window, { listScreens });

// react-native-web always reports a font scale of 1, so `npm run screenshots -- --stress` supplies a phone's.
if ('simulatedFontScale' in window) {
  Object.assign(Dimensions.get('window'), { fontScale: window.simulatedFontScale });
}

mountApp({ ...webPorts, ...standIns });
