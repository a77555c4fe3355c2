import { z } from 'zod';

export const REFUSAL_STATUS = {
  invalid_input: 400,
  not_signed_in: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_found: 404,
  duplicate: 409,
  in_use: 409,
  wrong_state: 409,
  limit_reached: 409,
  last_owner: 409,
  out_of_stock: 409,
  product_unavailable: 409,
  outside_zones: 409,
  branch_closed: 409,
  below_minimum: 409,
  slot_full: 409,
  slot_unavailable: 409,
  total_changed: 409,
  code_unavailable: 409,
  refused_by_rule: 409,
  payment_unavailable: 409,
  insufficient_balance: 409,
  refund_too_large: 409,
  too_large: 413,
  key_reused: 422,
  unreadable_file: 422,
  rate_limited: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A request that was understood and turned down, with a sentence fit to show as it is. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  /** The input at fault, as a dotted path, so that a form can put the message beside it. */
  readonly field: string | undefined;

  constructor(code: RefusalCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function notFound(thing: string): Refusal {
  return new Refusal('not_found', `We couldn't find that ${thing}.`);
}

export const refusalBody = z.object({
  error: z.object({
    code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    message: z.string(),
    field: z.string().optional(),
  }),
});

/** The refusal in a response body, if it holds one. */
export function readRefusal(body: unknown): Refusal | undefined {
  const error = refusalBody.safeParse(body).data?.error;
  return error && new Refusal(error.code, error.message, error.field);
}
