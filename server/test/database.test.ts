import { createScratchDatabase } from '@grocer/dev/server/databases';
import { expect, onTestFinished, test } from 'vitest';
import { migrateUnderLock } from '../src/db/migrate';
import { query } from './support/site';

test('servers that start together all migrate', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const starts = await Promise.allSettled([1, 2, 3, 4].map(() => migrateUnderLock(database.url)));
  expect(starts.filter((start) => start.status === 'rejected')).toEqual([]);
});

test("the keys of a store's tables, and between them, lead with the store", async () => {
  const keys = await query(`
    select conname as name, conkey[1] = own.attnum as leads
    from pg_constraint
    join pg_attribute own on own.attrelid = conrelid and own.attname = 'store_id'
    left join pg_attribute other on other.attrelid = confrelid and other.attname = 'store_id'
    where connamespace = 'public'::regnamespace and (contype in ('p', 'u') or other.attnum is not null)`);
  expect(keys.length).toBeGreaterThan(20);
  expect(keys.filter((key) => !key.leads)).toEqual([]);
});
