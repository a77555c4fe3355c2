import assert from 'node:assert';
import type { BoardStatus } from '@grocer/core/orders/board';
import { DateTime } from 'luxon';
import type { Person } from '../../fixtures/person';
import type { Demo, DemoCustomer } from '../demo';
import { random } from '../random';
import { generateBasket, listDatedSlots, type OrderPlan } from './order-plan';

const PIPELINE = ['preparing', 'ready', 'out', 'delivered'] as const;
const MINUTES_PER_STATUS = 12;
/** Orders in preparation for the next slot, so that dispatch has runs to plan. */
const UNASSIGNED_ORDER_COUNT = 6;

/** Plans orders for today in every status. Outside opening hours they use today's first or last slot. */
export function planToday(demo: Demo): OrderPlan[] {
  const { now, branchIds, rider, movingRider, secondBranchRider } = demo;
  const unusedCustomers = new Set(random.helpers.shuffle(demo.otherCustomers));

  function takeCustomer(branchId: string): DemoCustomer {
    const customer = [...unusedCustomers].find(({ zone }) => zone.branchId === branchId);
    assert(customer, `No unused customer in branch ${branchId}`);
    unusedCustomers.delete(customer);
    return customer;
  }

  function planOrder(
    status: BoardStatus,
    slotName: 'current' | 'next',
    assignee: Person,
    customer = takeCustomer(assignee === secondBranchRider ? branchIds.second : branchIds.main),
  ): OrderPlan {
    const slots = listDatedSlots(demo, customer.zone.branchId, now);
    const current = slots.findLast(({ startsAt }) => startsAt <= now);
    const next = slots.find(({ startsAt }) => startsAt > now);
    const slot = slotName === 'current' ? (current ?? next) : (next ?? current);
    assert(slot);
    const transitions = planTransitions(status, now);
    const deadline = DateTime.min(transitions[0]?.at ?? now, slot.startsAt.minus({ minutes: 30 }));
    const placedAt = deadline.minus({ minutes: random.number.int({ min: 3, max: 40 }) });
    return { customer, slot, placedAt, transitions, rider: assignee, basket: generateBasket(demo, customer) };
  }

  return [
    planOrder('delivered', 'current', secondBranchRider),
    planOrder('delivered', 'current', rider),
    planOrder('cancelled', 'next', rider),
    planOrder('out', 'current', movingRider, demo.customer),
    planOrder('out', 'current', movingRider),
    planOrder('out', 'current', secondBranchRider),
    planOrder('out', 'current', secondBranchRider),
    planOrder('ready', 'next', rider),
    planOrder('ready', 'next', rider),
    planOrder('ready', 'next', rider),
    planOrder('preparing', 'current', secondBranchRider),
    ...Array.from({ length: UNASSIGNED_ORDER_COUNT }, () => planOrder('preparing', 'next', rider)),
    planOrder('new', 'next', rider),
    planOrder('new', 'next', secondBranchRider),
  ];
}

/** The transitions that lead to `finalStatus`. The last one is shortly before `now`, and never before today. */
function planTransitions(finalStatus: BoardStatus, now: DateTime): OrderPlan['transitions'] {
  const lastAt = DateTime.max(now.minus({ minutes: 5 }), now.startOf('day'));
  if (finalStatus === 'new') return [];
  if (finalStatus === 'cancelled') return [{ status: finalStatus, at: lastAt }];
  const lastIndex = PIPELINE.indexOf(finalStatus);
  return PIPELINE.slice(0, lastIndex + 1).map((status, index) => ({
    status,
    at: lastAt.minus({ minutes: (lastIndex - index) * MINUTES_PER_STATUS }),
  }));
}
