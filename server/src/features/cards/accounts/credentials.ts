import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Services } from '../../../context';
import type { GatewayAccountRow } from '../../../db/tables/cards';
import type { AccountKey } from './account-rows';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

interface Credentials {
  apiKey: string;
  webhookSecret: string;
}

/** Returns the IV, the ciphertext and the authentication tag, concatenated, in base64. */
export function encryptCredentials(
  services: Services,
  account: AccountKey,
  credentials: Credentials,
): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(services, account), iv);
  const plaintext = JSON.stringify(credentials);
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString(
    'base64',
  );
}

/** Returns undefined if the credentials were erased, or were encrypted under a different `settings.secret`. */
export function decryptCredentials(services: Services, account: GatewayAccountRow): Credentials | undefined {
  if (!account.encryptedCredentials) return undefined;
  const bytes = Buffer.from(account.encryptedCredentials, 'base64');
  const decipher = createDecipheriv(CIPHER, deriveKey(services, account), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
  const plaintext = decipher.update(bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES));
  try {
    return JSON.parse(Buffer.concat([plaintext, decipher.final()]).toString());
  } catch {
    return undefined;
  }
}

export function requireApiKey(services: Services, account: GatewayAccountRow): string {
  const credentials = decryptCredentials(services, account);
  if (!credentials)
    throw new Error(`Gateway account ${account.id} cannot be decrypted with the current SECRET`);
  return credentials.apiKey;
}

/** Each account has its own key, so ciphertext that is copied to another row does not decrypt. */
function deriveKey({ settings }: Services, { storeId, id }: AccountKey): Buffer {
  return Buffer.from(hkdfSync('sha256', settings.secret, '', `gateway account ${storeId} ${id}`, KEY_BYTES));
}
