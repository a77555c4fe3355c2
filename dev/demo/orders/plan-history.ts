import type { DateTime } from 'luxon';
import { type Demo, HISTORY_DAYS } from '../demo';
import { pickWeighted, random } from '../random';
import { generateBasket, listDatedSlots, type OrderPlan } from './order-plan';

/** Orders placed per day in the latest week, by Luxon's weekday: 1 is Monday. */
const ORDERS_BY_WEEKDAY: Record<number, number> = { 1: 6, 2: 5, 3: 6, 4: 8, 5: 11, 6: 9, 7: 5 };
/** The first week's volume as a fraction of the latest week's. */
const INITIAL_VOLUME = 0.7;
/** Relative probability that an order is placed in each hour of the day, from midnight. */
const HOUR_WEIGHTS = [0, 0, 0, 0, 0, 0, 1, 4, 9, 10, 6, 5, 8, 7, 3, 3, 4, 5, 6, 9, 10, 6, 2, 1];
const ORDER_HOURS = HOUR_WEIGHTS.map((weight, value) => ({ weight, value })).filter(
  ({ weight }) => weight > 0,
);
const CANCEL_PROBABILITY = 0.04;

/** Plans the completed orders of the last `HISTORY_DAYS`, and the new ones for slots that have not started. */
export function planHistory(demo: Demo): OrderPlan[] {
  const { now } = demo;
  return Array.from({ length: HISTORY_DAYS + 1 }, (_, dayIndex) => generatePlacementTimes(now, dayIndex))
    .flat()
    .filter((placedAt) => placedAt < now)
    .map((placedAt) => planOrder(demo, placedAt))
    .map((plan) => (plan.slot.startsAt > now ? { ...plan, transitions: [] } : plan))
    .filter((plan) => plan.transitions.every(({ at }) => at < now));
}

function generatePlacementTimes(now: DateTime, dayIndex: number): DateTime[] {
  const day = now.startOf('day').minus({ days: HISTORY_DAYS - dayIndex });
  const growth = INITIAL_VOLUME + ((1 - INITIAL_VOLUME) * dayIndex) / HISTORY_DAYS;
  const orderCount = Math.round((ORDERS_BY_WEEKDAY[day.weekday] ?? 0) * growth);
  return Array.from({ length: orderCount }, () =>
    day.set({ hour: random.helpers.weightedArrayElement(ORDER_HOURS), minute: random.number.int(59) }),
  );
}

function planOrder(demo: Demo, placedAt: DateTime): OrderPlan {
  const activeCustomers = [demo.customer, ...demo.otherCustomers].filter(
    ({ activeFrom }) => activeFrom <= placedAt,
  );
  const customer = pickWeighted(activeCustomers, ({ orderFrequency }) => orderFrequency);
  const { branchId } = customer.zone;
  const earliestStart = placedAt.plus({ minutes: 90 });
  const nextSlots = [placedAt, placedAt.plus({ days: 1 })]
    .flatMap((day) => listDatedSlots(demo, branchId, day))
    .filter(({ startsAt }) => startsAt > earliestStart);
  const slot = random.helpers.arrayElement(nextSlots.slice(0, 4));
  const riders = branchId === demo.branchIds.main ? [demo.rider, demo.movingRider] : [demo.secondBranchRider];
  return {
    customer,
    slot,
    placedAt,
    basket: generateBasket(demo, customer),
    rider: random.helpers.arrayElement(riders),
    transitions: random.datatype.boolean(CANCEL_PROBABILITY)
      ? [{ status: 'cancelled', at: placedAt.plus({ minutes: 20 }) }]
      : [
          { status: 'preparing', at: slot.startsAt.minus({ minutes: 60 }) },
          { status: 'ready', at: slot.startsAt.minus({ minutes: 25 }) },
          { status: 'out', at: slot.startsAt.minus({ minutes: 5 }) },
          {
            status: 'delivered',
            at: slot.startsAt.plus({ minutes: random.number.int({ min: 10, max: 126, multipleOf: 7 }) }),
          },
        ],
  };
}
