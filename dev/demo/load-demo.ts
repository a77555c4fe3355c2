import { DateTime } from 'luxon';
import { creditWallet } from '../fixtures/payments';
import { type Site, startSite } from '../server/start-site';
import { type Demo, TIME_ZONE } from './demo';
import { loadOnce } from './load-once';
import { planHistory } from './orders/plan-history';
import { planToday } from './orders/plan-today';
import { random } from './random';
import { createCatalog } from './steps/create-catalog';
import { createClosures } from './steps/create-closures';
import { createCollections } from './steps/create-collections';
import { createCustomers } from './steps/create-customers';
import { createOffers } from './steps/create-offers';
import { createPaymentMethods } from './steps/create-payment-methods';
import { createReturns } from './steps/create-returns';
import { createShoppingHabits } from './steps/create-shopping-habits';
import { createSlots } from './steps/create-slots';
import { createStore } from './steps/create-store';
import { createTeam } from './steps/create-team';
import { createZones } from './steps/create-zones';
import { scheduleCashUps } from './steps/schedule-cash-ups';
import { scheduleOrders } from './steps/schedule-orders';
import { scheduleStock } from './steps/schedule-stock';
import { scheduleUseByDates } from './steps/schedule-use-by-dates';
import { startShifts } from './steps/start-shifts';
import { writePolicies } from './steps/write-policies';
import { createTimeline } from './timeline';

const SEED = 7;
const CUSTOMER_WALLET_CREDIT = 2500;

/** Creates the demo store through the API, unless the database already has it. */
export function loadDemo(databaseUrl: string, now = new Date()): Promise<void> {
  return loadOnce(databaseUrl, async () => {
    const site = await startSite({ databaseUrl: withAsynchronousCommit(databaseUrl) });
    await runSteps(site, DateTime.fromJSDate(now, { zone: TIME_ZONE })).finally(site.close);
  });
}

/** A feature adds its own step here: one that calls the API at once, or one that schedules on `demo.timeline`. */
async function runSteps(site: Site, now: DateTime): Promise<void> {
  random.seed(SEED);
  // Everyone signs in at `now`, so their sessions are valid at every earlier instant.
  site.clock.set(now.toJSDate());
  const demoStore = await createStore(site, now);
  await writePolicies(demoStore);
  await createClosures(demoStore);
  const demo: Demo = {
    ...demoStore,
    ...(await createTeam(demoStore)),
    ...(await createCustomers(demoStore, await createZones(demoStore))),
    slots: await createSlots(demoStore),
    paymentMethods: await createPaymentMethods(demoStore),
    products: await createCatalog(demoStore),
    timeline: createTimeline(site.clock),
  };

  await createShoppingHabits(demo);

  const orderPlans = [...planHistory(demo), ...planToday(demo)];
  scheduleStock(demo, orderPlans);
  scheduleUseByDates(demo);
  scheduleOrders(demo, orderPlans);
  scheduleCashUps(demo);
  await demo.timeline.replay();

  site.clock.set(now.toJSDate());
  await creditWallet(demo.owner, demo.customer, CUSTOMER_WALLET_CREDIT);
  await startShifts(demo);
  await createOffers(demo);
  await createReturns(demo);
  await createCollections(demo);
  await site.server.catchUp();
}

/** Safe for the load, because the completion marker's synchronous commit flushes all earlier ones. */
function withAsynchronousCommit(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c synchronous_commit=off');
  return url.href;
}
