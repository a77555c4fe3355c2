import measureDistance from 'damerau-levenshtein';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { countEdits } from '../../src/features/search/edit-distance';

test('countEdits equals the Damerau-Levenshtein distance, up to maxEdits', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 5 });
  fc.assert(
    fc.property(word, word, fc.constantFrom(1, 2), (source, target, maxEdits) => {
      const { steps } = measureDistance(source, target);
      expect(countEdits(source, target, maxEdits)).toBe(steps <= maxEdits ? steps : undefined);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
