import { FAKE_API_KEY } from '@grocer/dev/fixtures/payments';
import { expect, type Page } from '@playwright/test';
import { enterAddress } from '../support/checkout';
import { button, field, sheet, text } from '../support/screen';
import { openChecklistStep, openMenuEntry } from './navigation';

export const STORE_CHECKLIST = 'Get ready to take orders';

export async function createStore(page: Page, name: string) {
  await button(page, /^Create store/).click();
  await field(page, 'Store name').fill(name);
  await field(page, 'Address').fill('1 High');
  await button(page, '1 High Street').click();
  await button(page, 'Create store').click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
}

export async function addBranch(page: Page, name: string, address: string) {
  await openMenuEntry(page, 'Branches', 'Store');
  await button(page, 'Add a branch').click();
  await field(page, 'Branch name').fill(name);
  await enterAddress(page, { address });
  await button(page, 'Save').click();
  await expect(sheet(page)).toBeHidden();
}

export async function addRadiusZone(page: Page, checklistTitle: string, fee: string) {
  await openChecklistStep(page, checklistTitle, 'Draw a delivery zone');
  await button(page, '1 mi').click();
  await field(page, 'Delivery fee').fill(fee);
  await button(page, 'Save zone').click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
}

export async function addStandardSlots(page: Page, checklistTitle: string) {
  await openChecklistStep(page, checklistTitle, 'Add delivery slots');
  await button(page, 'Use these times').click();
  await expect(button(page, /^10:00–12:00/)).toBeVisible();
}

export async function enableCardPayments(page: Page) {
  await openMenuEntry(page, 'Payment methods', 'Money');
  await button(page, /^Take card payments/).click();
  await field(page, 'Restricted key').fill(FAKE_API_KEY);
  await button(page, 'Connect').click();
  const cardSwitch = page.getByRole('switch', { name: /^Card/ });
  await cardSwitch.click();
  await expect(cardSwitch).toBeChecked();
}

export async function inviteRiders(page: Page, emails: string[]) {
  await openMenuEntry(page, 'Team', 'Store');
  for (const email of emails) {
    await button(page, 'Invite someone').click();
    await field(page, 'Email').fill(email);
    await page.getByRole('radio', { name: 'Rider' }).click();
    await button(page, 'Send invitation').click();
    await expect(sheet(page)).toBeHidden();
  }
}

export async function readStoreCode(page: Page) {
  await openChecklistStep(page, STORE_CHECKLIST, 'Take your first order');
  return text(page, /^[A-Z\d]{6}$/).innerText();
}

export async function addClosure(page: Page, date: string) {
  await openMenuEntry(page, 'Holidays and busy days', 'Delivery');
  await button(page, 'Add a closure').click();
  await field(page, 'Reason').fill('Bank holiday');
  await field(page, 'First day').fill(date);
  await button(page, 'Save closure').click();
  await expect(sheet(page)).toBeHidden();
}
