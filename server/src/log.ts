import { DrizzleQueryError } from 'drizzle-orm';
import { type Logger, pino } from 'pino';

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}

/** A failed query's own message lists its parameters, which may be personal, so its cause is logged. */
function describeError(thrown: unknown): object {
  if (thrown instanceof DrizzleQueryError) return { ...describeError(thrown.cause), query: thrown.query };
  if (!(thrown instanceof Error)) return { message: String(thrown) };
  return { type: thrown.name, message: thrown.message, stack: thrown.stack };
}
