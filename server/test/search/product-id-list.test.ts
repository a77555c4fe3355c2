import { expect, test } from 'vitest';
import { ProductIdList } from '../../src/features/search/product-id-list';

const PARTLY_SORTED_IDS = ['b', 'd', 'f', 'c', 'h', 'a'];
const list = new ProductIdList();
for (const id of PARTLY_SORTED_IDS) list.appendId(id);

test('findIndex returns the order of insertion', () => {
  expect(PARTLY_SORTED_IDS.map((id) => list.findIndex(id))).toEqual([0, 1, 2, 3, 4, 5]);
});

test.for(['e', 'z'])('findIndex returns undefined for the absent id "%s"', (id) => {
  expect(list.findIndex(id)).toBeUndefined();
});

test('getId returns the id at each index', () => {
  expect(PARTLY_SORTED_IDS.map((_id, index) => list.getId(index))).toEqual(PARTLY_SORTED_IDS);
});
