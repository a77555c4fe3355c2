import { createDevice } from '../../support/push-service';
import { members, type Samples } from '../sample';

export const samples: Samples = {
  getPushStatus: { who: members },
  registerDevice: { who: members, args: () => createDevice().token },
  unregisterDevice: { who: members },
};
