import type { Page } from '@playwright/test';
import { button, field, sheet } from '../support/screen';

const SHOPPING_LIST = '2 milk, butter, bananas 1kg, eggs, chopped tomatoes x3, saffron';
const STOCK_LINE_COUNT = 3;

/** The steps for each screen that is empty until its user types or scans. */
const FILL_STEPS: Record<string, (page: Page) => Promise<void>> = {
  AddItemsByStaff: addProducts,
  async PhoneOrder(page) {
    await field(page, 'Name').fill('Margaret Ellis');
    await field(page, 'Phone').fill('020 7946 0321');
    await addProducts(page);
  },
  // The list is saved, so it also fills `ListReview`.
  ShoppingList: (page) => field(page, 'Paste or type your list').fill(SHOPPING_LIST.replaceAll(', ', '\n')),
  GoodsIn: addStockLines,
  Waste: addStockLines,
  Transfer: addStockLines,
  async ShelfCount(page) {
    await pickProduct(page, 0);
    await field(sheet(page), 'Counted').fill('40');
    await button(sheet(page), 'Save count').click();
  },
  async BulkEdit(page) {
    await button(page, 'More actions').click();
    await button(sheet(page), /^Change many at once/).click();
    await button(page, 'Select all').click();
  },
};

export async function fillScreen(page: Page, screenName: string): Promise<void> {
  await FILL_STEPS[screenName]?.(page);
}

async function addProducts(page: Page): Promise<void> {
  await field(page, 'Add a product').fill('2 milk, butter');
  await page.keyboard.press('Enter');
}

async function addStockLines(page: Page): Promise<void> {
  for (let index = 0; index < STOCK_LINE_COUNT; index++) await pickProduct(page, index);
}

async function pickProduct(page: Page, index: number): Promise<void> {
  await button(page, 'Search by name').click();
  await sheet(page).getByRole('button').filter({ hasText: /\w/ }).nth(index).click();
}
