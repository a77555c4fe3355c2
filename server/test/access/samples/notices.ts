import { createDevice } from '../../support/push-service';
import { members, type Samples, staff } from '../sample';

export const samples: Samples = {
  countUnseenOrders: { who: staff },
  markOrdersSeen: { who: staff, args: () => ({ latestNumber: 1001 }) },
  getPushStatus: { who: members },
  registerDevice: { who: members, args: () => createDevice().token },
  unregisterDevice: { who: members },
};
