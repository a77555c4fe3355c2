import { Refusal } from '@grocer/core/refusal';
import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

function getDatabaseError(error: unknown): DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof DatabaseError ? cause : undefined;
}

/** For a write's `.catch`: turns a clash on the named unique constraint into a refusal. */
export function refuseDuplicate(
  constraint: string,
  message: string,
  field: string,
): (error: unknown) => never {
  return (error) => {
    throw getDatabaseError(error)?.constraint === constraint
      ? new Refusal('duplicate', message, field)
      : error;
  };
}

/** Foreign keys lead with the store, so this also catches an id that belongs to another store. */
export function isMissingReference(error: unknown): boolean {
  return getDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;
}
