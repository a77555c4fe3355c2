import { api } from '@grocer/core/api';
import { findSiteViolations } from '@grocer/dev/fixtures/invariants';
import { newEmail, signIn } from '@grocer/dev/fixtures/person';
import { addSalePrice, addSynonym, importCatalog, receiveGoods } from './steps/catalog';
import { deliverStops, moveStop, planRuns, startFirstShift, swapFirstStops } from './steps/dispatch';
import { countCash, downloadAccountRows, refundOneUnit } from './steps/money';
import { openChecklistStep, openMenuEntry, returnToTab } from './steps/navigation';
import { checkOutWithTopUp, getDayOption, joinStore, openCheckout, takePhoneOrder } from './steps/ordering';
import { packOrders, pickLines } from './steps/picking';
import {
  addBranch,
  addClosure,
  addRadiusZone,
  addStandardSlots,
  createStore,
  enableCardPayments,
  inviteRiders,
  readStoreCode,
  STORE_CHECKLIST,
} from './steps/store-setup';
import { button, openTab, text } from './support/screen';
import { expect, test } from './support/test';
import { getWorkingDay } from './support/working-day';

const CATALOG_CSV = `Item,Price,Category
Whole milk,1.20,Dairy
Sourdough loaf,£3.00,Bakery
Bananas,2.00/kg,Fruit`;
const BRANCH_CHECKLIST = 'Set up Market';
const EXPECTED_ACCOUNT_ROWS = [
  'Payment method,Entry,Tax rate (%),Net,Tax,Gross,Money,Currency',
  'Card,Wallet top-ups,,,,6.70,6.70,GBP',
  'Cash on delivery,Sales,0,13.10,0.00,13.10,,GBP',
  'Cash on delivery,Payments,,,,,13.10,GBP',
  'Wallet,Sales,0,6.70,0.00,6.70,,GBP',
  'Wallet,Credit notes,0,-1.20,0.00,-1.20,,GBP',
  'Wallet,Payments,,,,,6.70,GBP',
  'Wallet,Repayments,,,,,-1.20,GBP',
];

test("a new owner's first week ends with cash, stock and accounts in agreement", async ({
  site,
  shop: otherShop,
  open,
}) => {
  test.slow();
  const [deliveryDay, holiday] = [getWorkingDay(3), getWorkingDay(5)];
  const [maya, cara, ravi, sam] = await Promise.all(
    ['maya', 'cara', 'ravi', 'sam'].map((name) => signIn(site, newEmail(name))),
  );
  const [owner, customer] = await Promise.all(
    [maya, cara].map((person) => open(person, '/', { timezoneId: 'Europe/London' })),
  );

  await test.step('the owner opens a store from a spreadsheet', async () => {
    await createStore(owner, 'Maya’s Market');
    await importCatalog(owner, CATALOG_CSV);
    await button(owner, 'Add their stock').click();
    await receiveGoods(owner, { 'Whole milk': 20, 'Sourdough loaf': 10, Bananas: 15 });
    await addRadiusZone(owner, STORE_CHECKLIST, '3');
    await addStandardSlots(owner, STORE_CHECKLIST);
    await openChecklistStep(owner, STORE_CHECKLIST, 'Check your tax');
    await button(owner, 'Save').click();
    await expect(text(owner, '6 of 7 done')).toBeVisible();
  });

  await test.step('the owner sets up a second branch', async () => {
    await addBranch(owner, 'Market', '5 Market Street');
    await openChecklistStep(owner, BRANCH_CHECKLIST, 'Stock your shelves');
    await receiveGoods(owner, { 'Whole milk': 6 });
    await addRadiusZone(owner, BRANCH_CHECKLIST, '2');
    await addStandardSlots(owner, BRANCH_CHECKLIST);
    await returnToTab(owner, 'Dashboard');
    await expect(text(owner, BRANCH_CHECKLIST)).toBeHidden();
  });

  await test.step('the owner adds card payments and an offer', async () => {
    await enableCardPayments(owner);
    await addSalePrice(owner, 'Sourdough loaf', '2.50');
  });

  const [firstRider, secondRider] = await test.step('two riders join', async () => {
    await inviteRiders(owner, [ravi.email, sam.email]);
    const riders = await Promise.all([open(ravi), open(sam)]);
    for (const rider of riders) await button(rider, 'Accept').click();
    return riders;
  });

  await test.step('a missed search becomes a synonym', async () => {
    await button(customer, /^Shop at a store/).click();
    await joinStore(customer, await readStoreCode(owner));
    await button(customer, 'Search the shop').click();
    await customer.getByRole('searchbox').fill('bread');
    await expect(text(customer, 'Nothing found')).toBeVisible();
    await addSynonym(owner, 'bread', 'loaf');
    await button(customer, 'Add Sourdough loaf').click();
  });

  await test.step('one order arrives online and two by phone', async () => {
    const dayLabel = deliveryDay.label;
    await customer.getByRole('searchbox').fill('milk');
    await button(customer, 'Add Whole milk').click();
    await checkOutWithTopUp(customer, { dayLabel, total: '£6.70' });
    for (const order of [
      { callerName: 'Mrs Okafor', address: '20 Mill Lane', items: '2 milk, bread', total: '£7.90' },
      { callerName: 'Mr Lee', address: '30 High Street', items: 'bananas 1kg', total: '£5.00' },
    ]) {
      await takePhoneOrder(owner, { ...order, dayLabel });
    }
  });

  await test.step('the owner picks them in one walk', async () => {
    await openMenuEntry(owner, 'Picking');
    await button(owner, 'Pick 3 orders together').click();
    await pickLines(owner, { lineCount: 5, weight: '1.1' });
    await packOrders(owner, [1001, 1002, 1003]);
  });

  await test.step('a reordered run starts, and one of its stops moves to another rider', async () => {
    await openMenuEntry(owner, 'Dispatch');
    await startFirstShift(owner, ravi.name);
    await planRuns(owner);
    const firstOrderNumber = await swapFirstStops(owner);
    await button(owner, 'Confirm runs').click();
    await button(firstRider, 'Start run').click();
    await expect(text(firstRider, `Next stop · #${firstOrderNumber}`)).toBeVisible();
    await moveStop(owner, 1003, sam.name);
  });

  await test.step('the riders deliver and hand in their cash', async () => {
    await button(secondRider, 'Start run').click();
    await Promise.all([deliverStops(firstRider, 2), deliverStops(secondRider, 1)]);
    await countCash(owner, ravi.name, '7.90');
    await countCash(owner, sam.name, '5.20');
  });

  await test.step('the owner refunds one line', async () => {
    await returnToTab(owner, 'Orders');
    await owner.getByRole('tab', { name: /^Done/ }).click();
    await button(owner, /#1001/).click();
    await refundOneUnit(owner, 'Whole milk', '£1.20');
  });

  await test.step('a holiday disappears from checkout', async () => {
    await returnToTab(customer, 'Search');
    await customer.getByRole('searchbox').fill('milk');
    await button(customer, 'Add Whole milk').click();
    await openCheckout(customer);
    await expect(getDayOption(customer, holiday.label)).toBeVisible();
    await addClosure(owner, holiday.date);
    await expect(getDayOption(customer, holiday.label)).toBeHidden();
  });

  await test.step('the owner visits another store and switches back', async () => {
    await openMenuEntry(owner, 'Shop at another store');
    await joinStore(owner, otherShop.store.code);
    await expect(owner.getByRole('heading', { name: otherShop.store.name })).toBeVisible();
    await openTab(owner, 'Account');
    await button(owner, /Maya’s Market/).click();
    await expect(owner.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  });

  await test.step('the accounts, the stock and the ledger agree', async () => {
    expect(await downloadAccountRows(owner)).toEqual(EXPECTED_ACCOUNT_ROWS);
    await returnToTab(owner, 'Products');
    await expect(button(owner, /in stock/)).toContainText(['13.9 kg in stock', '8 in stock', '17 in stock']);
    const { memberships } = await maya.call(api.auth.getAccount, {});
    const { storeId } = memberships.find(({ role }) => role === 'owner');
    await site.server.catchUp();
    expect(await findSiteViolations(site, storeId)).toEqual([]);
  });
});
