import { api } from '@grocer/core/api';
import { type Demo, HISTORY_DAYS } from '../demo';
import { random } from '../random';

const FLOAT = 2000;
/** Floats are given only on the latest days, to keep the load short. */
const FLOAT_DAYS = 5;
const COUNT_DIFFERENCES = [0, 0, 0, 0, 0, 0, -200, 50];

export function scheduleCashUps(demo: Demo): void {
  const { now, timeline } = demo;
  for (let daysAgo = 0; daysAgo <= HISTORY_DAYS; daysAgo++) {
    const day = now.startOf('day').minus({ days: daysAgo });
    if (daysAgo < FLOAT_DAYS) timeline.schedule(day, () => giveFloats(demo));
    if (daysAgo > 0) timeline.schedule(day.set({ hour: 22, minute: 30, second: 30 }), () => countCash(demo));
  }
}

async function giveFloats({ staff, rider, movingRider, secondBranchRider }: Demo): Promise<void> {
  for (const { id: riderId } of [rider, movingRider, secondBranchRider]) {
    await staff.call(api.cashUp.setFloat, { riderId, float: FLOAT });
  }
}

async function countCash({ staff }: Demo): Promise<void> {
  const { items } = await staff.call(api.cashUp.listRiderCash, {});
  for (const { riderId, expected } of items.filter((cash) => cash.expected > 0)) {
    const counted = expected + random.helpers.arrayElement(COUNT_DIFFERENCES);
    await staff.call(api.cashUp.create, { riderId, expected, counted });
  }
}
