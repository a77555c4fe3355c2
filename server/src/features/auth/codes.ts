import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@grocer/core/auth/api';

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Keyed, because a plain hash of six digits could be reversed from a copy of the database. */
export function hashCode(secret: string, challengeId: string, code: string): string {
  return createHmac('sha256', secret).update(`code:${challengeId}:${code}`).digest('hex');
}
