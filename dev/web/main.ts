import { mountApp } from '@grocer/app/adapters/web/mount-app';
import { webPorts } from '@grocer/app/adapters/web/ports';
import { standIns } from '../app/stand-ins';

mountApp({ ...webPorts, ...standIns });
