import { api } from '@grocer/core/api';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { members, riders, type Samples, staff } from '../sample';

export const samples: Samples = {
  reportLocation: {
    who: riders,
    async args(shop, rider) {
      await createReadyOrder(shop, { rider });
      await rider.call(api.riders.startRun, {});
      return { lat: 51.5, lng: -0.1, heading: 90 };
    },
  },
  getOrderTracking: {
    who: members,
    args: async (shop, customer) => ({ orderId: (await createReadyOrder(shop, { customer })).id }),
  },
  listActiveRiders: { who: staff },
};
