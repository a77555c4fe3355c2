import { createPhonePorts } from '@grocer/app/adapters/phone/ports';
import { registerApp } from '@grocer/app/adapters/phone/register-app';
import Config from 'react-native-config';
import { standIns } from '../app/stand-ins';

const serverUrl = Config.GROCER_DEV_SERVER_URL ?? 'http://127.0.0.1:3000';

registerApp({ ...createPhonePorts(serverUrl), ...standIns });
