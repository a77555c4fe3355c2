import { expect, type Page } from '@playwright/test';
import { button, sheet, text } from '../support/screen';

export async function startFirstShift(page: Page, riderName: string) {
  await button(page, 'Choose who is riding').click();
  const shiftSwitch = page.getByRole('switch', { name: new RegExp(`^${riderName}`) });
  await shiftSwitch.click();
  await expect(shiftSwitch).toBeChecked();
  await button(sheet(page), 'Done').click();
}

export async function planRuns(page: Page) {
  await button(page, 'Plan runs').click();
  await expect(text(page, 'Every order arrives within its slot')).toBeVisible();
}

/** Swaps the first two stops of a draft run, and returns the order number of the new first stop. */
export async function swapFirstStops(page: Page) {
  const secondStop = page.getByRole('article').nth(1);
  const [orderNumber] = (await secondStop.getAttribute('aria-label')).match(/\d+/);
  await button(page, `Deliver #${orderNumber} earlier`).click();
  return orderNumber;
}

export async function moveStop(page: Page, orderNumber: number, riderName: string) {
  await button(page, new RegExp(`#${orderNumber}`)).click();
  await button(sheet(page), new RegExp(`^${riderName}`)).click();
  await expect(sheet(page)).toBeHidden();
}

export async function waitForStopCount(page: Page, stopCount: number) {
  await expect(text(page, new RegExp(`${stopCount} stops? left`))).toBeVisible();
}

export async function deliverNextStop(page: Page) {
  await button(page, 'Delivered').click();
  await button(sheet(page), 'Mark delivered').click();
}

export async function deliverStops(page: Page, stopCount: number) {
  for (let remainingCount = stopCount; remainingCount > 0; remainingCount--) {
    await waitForStopCount(page, remainingCount);
    await deliverNextStop(page);
  }
  await expect(text(page, 'Nothing to deliver')).toBeVisible();
}
