import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { PrefixIndex } from '../../src/features/search/prefix-index';

test('completions from several segments are returned in sorted order', () => {
  const tokens = range(40_000).map((number) => `a${number}`);
  const index = new PrefixIndex();
  for (const token of tokens) index.addToken(token);
  expect(index.findCompletions('a32')).toEqual(tokens.filter((token) => token.startsWith('a32')).toSorted());
});

test('a token that is added after a lookup is found', () => {
  const index = new PrefixIndex();
  for (const token of ['mint', 'mustard']) index.addToken(token);
  index.findCompletions('m');
  index.addToken('mango');
  expect(index.findCompletions('ma')).toEqual(['mango']);
});
