import { cashUpApi } from '@grocer/core/cash-up/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { getCounterCash } from '../counter-cash/get-counter-cash';
import { createCashUp } from './create-cash-up';
import { getCashUp, listCashUps } from './list-cash-ups';
import { getRiderCash, listRiderCash } from './rider-cash';
import { setFloat } from './set-float';

export const cashUp: Feature = {
  routes: [
    route(cashUpApi.listRiderCash, listRiderCash),
    route(cashUpApi.getRiderCash, getRiderCash),
    route(cashUpApi.setFloat, setFloat),
    route(cashUpApi.create, createCashUp),
    route(cashUpApi.list, listCashUps),
    route(cashUpApi.get, getCashUp),
    route(cashUpApi.getCounterCash, getCounterCash),
  ],
};
