import { Refusal } from '@grocer/core/refusal';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

function databaseCause(error: unknown): DatabaseError | undefined {
  return error instanceof Error && error.cause instanceof DatabaseError ? error.cause : undefined;
}

/** For a write's `.catch`: turns a clash on the named unique constraint into a refusal. */
export function refuseDuplicate(
  constraint: string,
  message: string,
  field: string,
): (error: unknown) => never {
  return (error) => {
    throw databaseCause(error)?.constraint === constraint ? new Refusal('duplicate', message, field) : error;
  };
}

/** Foreign keys lead with the store, so this also catches an id that belongs to another store. */
export function isMissingReference(error: unknown): boolean {
  return databaseCause(error)?.code === FOREIGN_KEY_VIOLATION;
}
