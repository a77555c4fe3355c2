import { randomBytes } from 'node:crypto';
import { IMPORT_FIELD_LABELS, IMPORT_FIELDS } from '@grocer/core/imports/fields';
import { describe, expect, test } from 'vitest';
import { createWorkbook, parseFile } from '../support/imports';

describe('files as people save them', () => {
  test.for(
    Object.entries({
      clean: 'sku,name,price\n007,Crème,1.20\nB,Tea,3.00',
      'semicolons and decimal commas': 'sku;name;price\n007;Crème;1,20\nB;Tea;3,00',
      tabs: 'sku\tbrand\tname\tprice\n007\t\tCrème\t1.20\nB\t\tTea\t3',
      'currency signs': 'SKU,NAME,Price (£)\n007,Crème,£1.20\nB,Tea,3.00 GBP',
      'a title and empty rows':
        'Price list, January\n\n;;\nsku;name;price\n007;Crème;1,20\n;;\n\nB;Tea;3\n\n',
      'a byte-order mark and mixed line ends': '\uFEFFsku,name,price\r\n007,Crème,1.20\rB,Tea,3\n',
      'padded cells': ' sku , name , price \n007, "Crème", 1.20\n B , Tea , 3 ',
      workbook: createWorkbook({
        Notes: [['Prices include VAT']],
        Products: [
          ['Price list'],
          [],
          ['SKU', 'Name', 'Price'],
          ['007', 'Crème', 0.4 * 3],
          ['B', 'Tea', '3,00'],
        ],
      }),
    }),
  )('%s', async ([, content]) => {
    expect((await parseFile(content)).products).toEqual([
      { sku: '007', name: 'Crème', price: 120 },
      { sku: 'B', name: 'Tea', price: 300 },
    ]);
  });

  test('rows are numbered as a spreadsheet shows them', async () => {
    const { rows } = await parseFile('Title\n\nname,price,description\nTea,1,"Two\nlines"\n\nMilk,2,');
    expect(rows.map(({ row }) => row)).toEqual([4, 6]);
  });
});

describe('unreadable files', () => {
  test.for([
    ['Windows-1252', Buffer.from('name,price\nCrème,1', 'latin1'), /not UTF-8.*save it as/],
    ['UTF-16', Buffer.from('name,price\nTea,1', 'utf16le'), /not UTF-8.*save it as/],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old Excel file.*Save it as/],
    ['a truncated workbook', createWorkbook({ A: [['name']] }).subarray(0, 200), /damaged/],
    ['an unclosed quote', 'name,price\nTea,1\n"Milk,2\nJam,3', /Row 3 opens a quotation mark/],
    ['an empty file', '\n\n', /empty/],
    ['only a header', 'name,price\n', /no products/],
    ['200,001 rows', `name,price\n${'a,1\n'.repeat(200_001)}`, /more than 200,000 rows/],
  ] as const)('%s gets its cause', async ([, content, expectedMessage]) => {
    await expect(parseFile(content)).rejects.toThrow(expectedMessage);
  });

  test('a workbook that unpacks past the limit is refused', async () => {
    const workbook = Buffer.from(createWorkbook({ A: [[randomBytes(400_000).toString('hex')]] }));
    // The size field of the last entry in the archive's central directory.
    const unpackedSizeOffset = workbook.lastIndexOf(Buffer.from('504b0102', 'hex')) + 24;
    workbook.writeUInt32LE(300_000_000, unpackedSizeOffset);
    await expect(parseFile(workbook)).rejects.toThrow('unpacks to more than 250 MB');
  });
});

describe('questions', () => {
  test('unknown headers need a mapping, and come with samples', async () => {
    const { layout } = await parseFile('Our list\nThing,Charge\nTea,1.20\nJam,2');
    expect(layout).toMatchObject({
      missingSetting: 'mapping',
      columns: [
        { header: 'Thing', samples: ['Tea', 'Jam'] },
        { header: 'Charge', samples: ['1.20', '2'] },
      ],
    });
  });

  test('a file without a header keeps its first row', async () => {
    const { products } = await parseFile('Tea,1.20\nJam,2', { mapping: ['name', 'price'] });
    expect(products).toMatchObject([{ name: 'Tea' }, { name: 'Jam' }]);
  });

  test('two sheets of products need a choice', async () => {
    const workbook = createWorkbook({
      Dairy: [
        ['name', 'price'],
        ['Milk', 1],
      ],
      Drinks: [
        ['name', 'price'],
        ['Tea', 2],
      ],
    });
    expect((await parseFile(workbook)).layout.missingSetting).toBe('sheetName');
    expect((await parseFile(workbook, { sheetName: 'Drinks' })).products).toMatchObject([{ name: 'Tea' }]);
  });

  test('a fractional stock does not decide what the price 3.100 means', async () => {
    expect((await parseFile('name,price,stock\nRice,3.100,0.5')).layout.missingSetting).toBe('decimalMark');
  });

  test('every field is recognised by its label', async () => {
    const { layout } = await parseFile(`${Object.values(IMPORT_FIELD_LABELS).join()}\nTea,1`);
    expect(layout.columns.map(({ field }) => field)).toEqual(IMPORT_FIELDS);
  });
});

describe("a grocer's own sheet", () => {
  test.for([
    ['price', '£2.50/kg', { price: 250, unit: 'kg', sellByWeight: true }],
    ['price', '85p', { price: 85 }],
    ['price,price per kg', ',2.50', { price: 250, unit: 'kg', sellByWeight: true }],
    ['price,price per kg', '1.25,2.50', { price: 125 }],
    ['price,unit', '2,Kilo', { price: 200, unit: 'kg', sellByWeight: true }],
    ['price,size,unit', '2,1.5,kg', { price: 200, packSize: { amount: 1.5, unit: 'kg' } }],
    ['price,VAT', '2,20%', { price: 200, taxRate: 20 }],
    ['price,VAT', '2,0.055', { price: 200, taxRate: 5.5 }],
    ['price,Tax', '2,N', { price: 200, taxRate: 0 }],
    ['price,Tax', '2,Y', { price: 200 }],
    ['price,Taxable', '2,0', { price: 200, taxRate: 0 }],
    ['price,Taxable', '2,1', { price: 200 }],
    [
      'price,EAN,stock',
      '2,036000291452; 96385074,n/a',
      { price: 200, barcodes: ['036000291452', '96385074'] },
    ],
  ] as const)('reads %s as %s', async ([headers, cells, expectedValues]) => {
    const { products } = await parseFile(`sku,name,${headers}\nA,Apples,${cells}`);
    expect(products).toEqual([{ sku: 'A', name: 'Apples', ...expectedValues }]);
  });

  test.for([
    ['B,Jam,2,5.01235E+12,', /barcode "5.01235E\+12" lost digits.*scientific notation/],
    ['B,Jam,0.00,,', /above 0/],
    ['B,Jam,ask,,', /"ask" is not an amount/],
    ['B,Jam,2,,kiwi', /We don't know "kiwi"/],
    ['a,Jam,2,,', /also in row 2/],
    [',Total,3,,', /totals/],
    ['B,£2.20/kg,2,,', /is a price/],
    ['B,Jam,2,50,,milk', /more cells than there are headings/],
  ] as const)('skips the row %s with its cause', async ([line, expectedMessage]) => {
    const { rows } = await parseFile(`sku,name,price,barcode,allergens\nA,Tea,1,,\n${line}`);
    expect(rows).toMatchObject([
      { kind: 'product' },
      { kind: 'skipped', row: 3, problem: { message: expect.stringMatching(expectedMessage) } },
    ]);
  });

  test('a repeated barcode stays with its first row', async () => {
    const { rows } = await parseFile('name,price,barcode\nTea,1,036000291452\nJam,2,0036000291452');
    expect(rows.map(({ values }) => values.barcodes)).toEqual([['036000291452'], undefined]);
    expect(rows[1].warnings).toMatchObject([{ reason: 'Barcode left out' }]);
  });

  test('a generated SKU depends on neither the row nor the price', async () => {
    const first = await parseFile('name,price\nTea,1\nJam,2');
    const second = await parseFile('name,price\nJam,3');
    expect(second.products[0].sku).toBe(first.products[1].sku);
  });
});
