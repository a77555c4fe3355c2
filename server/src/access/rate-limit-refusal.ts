import { Refusal } from '@grocer/core/refusal';

/** The response carries `retryAfterSeconds` in its `Retry-After` header. */
export class RateLimitRefusal extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterMs: number) {
    super('rate_limited', message);
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}
