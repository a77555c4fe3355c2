import { createHmac, randomInt } from 'node:crypto';

export function generateCode(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

/** Keyed, because a plain hash of six digits could be reversed from a copy of the database. */
export function hashCode(secret: string, challengeId: string, code: string): string {
  return createHmac('sha256', secret).update(`code:${challengeId}:${code}`).digest('hex');
}
