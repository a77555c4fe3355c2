import { mountApp } from '../adapters/web/mount-app';
import { webPorts } from '../adapters/web/ports';

mountApp(webPorts);
