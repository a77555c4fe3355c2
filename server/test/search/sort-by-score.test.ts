import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortByScore } from '../../src/features/search/sort-by-score';

test('sortByScore equals a stable sort by descending score', () => {
  const scoreLists = fc.array(fc.constantFrom(-450.5, -0.00001, 0, 0.00001, 3, 12.25), { size: 'medium' });
  fc.assert(
    fc.property(scoreLists, (scores) => {
      const items = scores.map((score, index) => ({ score, index }));
      expect(sortByScore(items)).toEqual(items.toSorted((a, b) => b.score - a.score));
    }),
    { seed: 1 },
  );
});
