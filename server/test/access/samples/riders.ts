import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { riders, type Samples } from '../sample';

async function createAssignment(shop, rider) {
  const order = await createReadyOrder(shop, { rider });
  return { orderIds: [order.id] };
}

export const samples: Samples = {
  getDeliveries: { who: riders },
  markSeen: { who: riders, args: createAssignment },
  startRun: { who: riders, args: createAssignment },
  endRun: { who: riders },
};
