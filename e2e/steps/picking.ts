import { expect, type Page } from '@playwright/test';
import { button, field, sheet } from '../support/screen';

/** Picks each of a walk's `lineCount` lines in full, and enters `weight` for those sold by weight. */
export async function pickLines(page: Page, { lineCount, weight }) {
  for (let pickedCount = 1; pickedCount <= lineCount; pickedCount++) {
    const pickButton = button(page, /^(Picked|Enter weight)/);
    const isWeighed = (await pickButton.innerText()) === 'Enter weight';
    await pickButton.click();
    if (isWeighed) {
      await field(page, 'Weight').fill(weight);
      await button(page, 'Save weight').click();
    }
    await expect(page.getByRole('heading', { name: `${pickedCount} of ${lineCount} picked` })).toBeVisible();
  }
}

export async function packOrders(page: Page, orderNumbers: number[]) {
  for (const orderNumber of orderNumbers) {
    await button(page, `Pack order #${orderNumber}`).click();
    await button(page, 'Finish').click();
    await expect(sheet(page)).toBeHidden();
  }
}
