import { storesApi } from '@grocer/core/stores/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { createStore } from './create-store';
import { getStore } from './get-store';
import { joinStore } from './join-store';

export const stores: Feature = {
  routes: [
    route(storesApi.create, createStore),
    route(storesApi.join, joinStore),
    route(storesApi.get, getStore),
  ],
};
