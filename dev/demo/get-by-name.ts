import assert from 'node:assert';

export function getByName<Item extends { name: string }>(items: readonly Item[], name: string): Item {
  const item = items.find((candidate) => candidate.name === name);
  assert(item, `No item has the name "${name}"`);
  return item;
}
