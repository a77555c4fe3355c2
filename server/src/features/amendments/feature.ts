import { amendmentsApi } from '@grocer/core/amendments/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { addItems } from './add-items';
import { changeSlot } from './change-slot';
import { increaseHold } from './increase-hold';
import { quoteAddition } from './price-addition';

export const amendments: Feature = {
  routes: [
    route(amendmentsApi.changeSlot, changeSlot),
    route(amendmentsApi.quoteAddition, quoteAddition),
    route(amendmentsApi.increaseHold, increaseHold),
    route(amendmentsApi.addItems, addItems),
  ],
};
