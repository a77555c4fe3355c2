import { describe, expect, test } from 'vitest';
import { parseFile } from '../support/imports';

const parseLines = (...lines: string[]) => parseFile(lines.join('\n'));

describe.for([
  'Handle,Title,Body (HTML),Type,Option1 Value,Variant SKU,Variant Price,Variant Inventory Qty,Variant Barcode,Image Src,Status',
  'URL handle,Title,Description,Type,Option1 value,SKU,Price,Inventory quantity,Barcode,Product image URL,Status',
])('Shopify with the header %s', async (header) => {
  const { rows, products } = await parseLines(
    header,
    "jam,Jam,<h2>Rich</h2><p>Fruit &amp; sugar</p>,Spreads,Small,J-S,2.00,4,'036000291452,https://a.example/1.jpg,active",
    'jam,,,,Large,J-L,3.50,6,,,',
    'jam,,,,,,,,,https://a.example/2.jpg,',
    'tea,Tea,,Drinks,Default Title,,1.00,0,,,draft',
  );

  test('each variant becomes a product', () => {
    expect(products).toMatchObject([
      {
        name: 'Jam - Small',
        sku: 'J-S',
        price: 200,
        stock: 4,
        category: 'Spreads',
        barcodes: ['036000291452'],
      },
      { name: 'Jam - Large', sku: 'J-L', price: 350, stock: 6, category: 'Spreads' },
      { name: 'Tea', sku: expect.stringMatching(/^P-\w{10}$/) },
    ]);
  });

  test('HTML becomes plain text', () => {
    expect(products[0].description).toBe('Rich\n\nFruit & sugar');
  });

  test('a draft stays inactive', () => {
    expect(products.map(({ active }) => active)).toEqual([true, true, false]);
  });

  test('a row with only a picture adds it to the product', () => {
    expect(rows[2].kind).toBe('merged');
    expect(products[1].imageUrls).toEqual(['https://a.example/1.jpg', 'https://a.example/2.jpg']);
  });
});

test("Shopify's compare-at price does not change the price", async () => {
  const { products } = await parseLines(
    'Handle,Title,Variant Price,Variant Compare At Price',
    'tea,Tea,1.50,2.00',
  );
  expect(products).toMatchObject([{ price: 150 }]);
});

describe('WooCommerce', async () => {
  const { rows } = await parseLines(
    'ID,Type,SKU,Name,Published,Description,Stock,Sale price,Regular price,Categories,Parent,Attribute 1 value(s)',
    String.raw`1,variable,,Brie,1,Soft\nand mild,9,,,"Dairy > Cheese\, soft, Offers",,"Half, Whole"`,
    '2,variation,,Brie,1,,parent,,4,,id:1,Half',
    '3,simple,TEA,Tea,-1,,7,1.50,2,Uncategorized,,',
    '4,grouped,SET,Set,1,,,,,,,',
  );

  test('a variation inherits from its parent', () => {
    expect(rows[0].kind).toBe('merged');
    expect(rows[1].values).toMatchObject({
      name: 'Brie - Half',
      price: 400,
      category: 'Cheese, soft',
      description: 'Soft\nand mild',
    });
  });

  test('a draft stays inactive', () => {
    expect(rows[2].values.active).toBe(false);
  });

  test('a sale price is kept beside the regular price', () => {
    expect(rows[2].values).toMatchObject({ price: 200, sale: { price: 150 } });
  });

  test('a grouped product is skipped', () => {
    expect(rows[3].problem.reason).toBe('Group of products');
  });
});

describe('Square', () => {
  const header =
    'Token,Item Name,Variation Name,Categories,Price,Archived,Tax - VAT (5%),Current Quantity Mill Lane';

  test('variations become products, and "Regular" alone adds nothing to the name', async () => {
    const { products } = await parseLines(
      header,
      'T1,Loaf,Regular,"Bread, Food",3.00,N,N,5',
      'T2,Latte,Regular,Drinks,2.50,N,Y,',
      'T3,Latte,Large,Drinks,3.00,Y,Y,',
    );
    expect(products).toMatchObject([
      { name: 'Loaf', price: 300, stock: 5, category: 'Bread', taxRate: 0 },
      { name: 'Latte - Regular', taxRate: 5 },
      { name: 'Latte - Large', active: false },
    ]);
  });

  test('a variable price skips the row', async () => {
    const { rows } = await parseLines(header, 'T1,Cake,Regular,,variable,N,N,');
    expect(rows[0].problem.message).toContain('"variable" is not an amount');
  });

  test('stock at several locations needs a mapping', async () => {
    const { layout } = await parseLines(`${header},Current Quantity Market`, 'T1,Loaf,Regular,,3.00,N,N,5,8');
    expect(layout.missingSetting).toBe('mapping');
  });
});

describe('Loyverse', async () => {
  const { products } = await parseLines(
    'Handle,SKU,Name,Sold by weight,Option 1 value,SKU of included item,Quantity of included item,Price [Mill Lane],In stock [Mill Lane]',
    'kit,4,Kit,N,,1,2.000,9,',
    ',,,,,3,0.500,,',
    'cola,1,Cola,N,Can,,,1,36.000',
    'cola,2,,,Bottle,,,2,12.000',
    'figs,3,Figs,Y,,,,8,1.250',
  );

  test('36.000 is 36', () => {
    expect(products.map(({ stock }) => stock)).toEqual([36, 12, 1.25, undefined]);
  });

  test('variants take the name of the first row', () => {
    expect(products.slice(0, 2)).toMatchObject([
      { name: 'Cola - Can', price: 100 },
      { name: 'Cola - Bottle', price: 200 },
    ]);
  });

  test('a composite item becomes a bundle', () => {
    expect(products[3].bundleItems).toEqual([
      { sku: '1', qty: 2 },
      { sku: '3', qty: 0.5 },
    ]);
  });
});
