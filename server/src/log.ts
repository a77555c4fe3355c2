import { DrizzleQueryError } from 'drizzle-orm';
import { type Logger, pino } from 'pino';

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}

/** A failed query's own message lists its parameters, which may be personal, so its cause is logged. */
function describeError(thrown: unknown): object {
  if (thrown instanceof DrizzleQueryError) return { ...describeError(thrown.cause), query: thrown.query };
  if (typeof thrown !== 'object' || thrown === null) return { message: String(thrown) };
  // pg-boss emits plain objects that have the fields of an Error.
  const { name, message, stack }: Partial<Error> = thrown;
  return { type: name, message, stack };
}
