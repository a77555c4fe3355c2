import { noticesApi } from '@grocer/core/notices/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { getPushStatus, registerDevice, unregisterDevice } from './device-tokens';
import { enqueueOrderNotices } from './enqueue-order-notices';
import { mailOrderUpdate } from './mail-order-update';
import { pushNotice } from './push-notice';
import { countUnseenOrders, markOrdersSeen } from './unseen-orders';

export const notices: Feature = {
  routes: [
    route(noticesApi.countUnseenOrders, countUnseenOrders),
    route(noticesApi.markOrdersSeen, markOrdersSeen),
    route(noticesApi.getPushStatus, getPushStatus),
    route(noticesApi.registerDevice, registerDevice),
    route(noticesApi.unregisterDevice, unregisterDevice),
  ],
  jobs: [mailOrderUpdate, pushNotice],
  sweeps: [enqueueOrderNotices],
};
