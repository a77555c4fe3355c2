import { mountApp } from '@grocer/app/adapters/web/mount-app';
import { webPorts } from '@grocer/app/adapters/web/ports';
import { listScreens } from '../app/list-screens';
import { standIns } from '../app/stand-ins';

// For the screenshot tool and the accessibility test, because the registry cannot be imported under Node.
Object.assign(window, { listScreens });

mountApp({ ...webPorts, ...standIns });
