import { tillsApi } from '@grocer/core/tills/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { applyTillBatch } from './apply-till-batch';
import { createTillKey } from './create-till-key';
import { listTillKeys } from './list-till-keys';
import { revokeTillKey } from './revoke-till-key';

export const tills: Feature = {
  routes: [
    route(tillsApi.listKeys, listTillKeys),
    route(tillsApi.createKey, createTillKey),
    route(tillsApi.revokeKey, revokeTillKey),
    route(tillsApi.applyBatch, applyTillBatch),
  ],
};
