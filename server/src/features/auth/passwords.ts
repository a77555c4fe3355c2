import { randomUUID } from 'node:crypto';
import { Refusal } from '@grocer/core/refusal';
import { hash, verify } from '@node-rs/argon2';

// Checked when there is no password, so that the time taken doesn't tell who has an account.
const decoyHash = hash(randomUUID());

export async function refuseCommonPassword(password: string): Promise<void> {
  // Loaded on first use, because the list takes several megabytes.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw new Refusal('invalid_input', 'That password is too easy to guess. Choose another.', 'newPassword');
  }
}

export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function isPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  return verify(passwordHash ?? (await decoyHash), password);
}
