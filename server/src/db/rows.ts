import { notFound } from '@grocer/core/refusal';

/** The row of a statement that always gives one, such as an insert. */
export function one<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement gave no row');
  return row;
}

/** The row that a caller asked for by id, or a 404 naming the `thing`. */
export function found<Row>([row]: Row[], thing: string): Row {
  if (row === undefined) throw notFound(thing);
  return row;
}
