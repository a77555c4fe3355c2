import Config from 'react-native-config';
import { parseServerUrl } from './adapters/phone/parse-server-url';
import { createPhonePorts } from './adapters/phone/ports';
import { registerApp } from './adapters/phone/register-app';

registerApp(createPhonePorts(parseServerUrl(Config.GROCER_SERVER_URL)));
