import type { Site } from '@grocer/dev/server/start-site';
import type { Page } from '@playwright/test';

const FONT_SCALE = 2;
const PALE_COLOR = '#fff3b0';
const MONEY_FACTOR = 1000;
const PERSON_SUFFIX = ' Featherstonehaugh-Cholmondeley';
const PRODUCT_SUFFIX = ' from Llanfairpwllgwyngyll, hand-picked in a resealable family pack';
const PLACE_SUFFIX = ' and Upper Kingsbridge-on-the-Water';

const NAME_SUFFIXES: [table: string, column: string, suffix: string][] = [
  ['users', 'name', PERSON_SUFFIX],
  ['orders', 'contact_name', PERSON_SUFFIX],
  ['orders', 'rider_name', PERSON_SUFFIX],
  ['products', 'name', PRODUCT_SUFFIX],
  ['order_items', 'name', PRODUCT_SUFFIX],
  ['categories', 'name', ' and other household favourites'],
  ['stores', 'name', PLACE_SUFFIX],
  ['branches', 'name', PLACE_SUFFIX],
  ['zones', 'name', PLACE_SUFFIX],
];

/** Gives the only store in the site's scratch database long names, large sums and a pale brand colour. */
export async function applyStressData(site: Site): Promise<void> {
  const pool = site.server.services.db.$client;
  await pool.query(`update stores set primary_color = $1, currency = 'KES'`, [PALE_COLOR]);
  for (const [table, column, suffix] of NAME_SUFFIXES) {
    await pool.query(`update ${table} set ${column} = ${column} || $1`, [suffix]);
  }

  // A store's bigint columns hold money. Scaling a row's columns together preserves its constraints.
  const { rows } = await pool.query(
    `select format('update %I set %s', table_name,
        string_agg(format('%1$I = %1$I * ${MONEY_FACTOR}', column_name), ', ')) as statement
      from information_schema.columns
      where table_schema = 'public' and data_type = 'bigint' and column_name <> 'id'
        and table_name in (select table_name from information_schema.columns where column_name = 'store_id')
      group by table_name`,
  );
  for (const { statement } of rows) await pool.query(statement);
}

/** Makes the app lay out for large text. Call it before `page` navigates. */
export async function simulateFontScale(page: Page): Promise<void> {
  await page.addInitScript(`window.simulatedFontScale = ${FONT_SCALE}`);
}

/**
 * Scales text and not layout, as a phone's text size setting does. react-native-web ignores
 * `maxFontSizeMultiplier`, so the limits of tab labels, map labels and `maxFontScales` are repeated here.
 */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.addStyleTag({
    content: `:root { --text-scale: ${FONT_SCALE} } nav { --text-scale: 1.15 } .maplibregl-map { --text-scale: 1.25 }`,
  });
  await page.evaluate(() => {
    const limitedScales: Record<string, Record<string, number>> = {
      'font-size': { '28px': 1.3, '20px': 1.6 },
      'line-height': { '34px': 1.3, '26px': 1.6 },
    };
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const [property, scalesByValue] of Object.entries(limitedScales)) {
        const value = style.getPropertyValue(property);
        const scale = scalesByValue[value] ?? 'var(--text-scale)';
        if (value.endsWith('px')) style.setProperty(property, `calc(${value} * ${scale})`);
      }
    }
  });
}
