import { randomInt } from 'node:crypto';
import { V7Generator } from 'uuidv7';

// `randomInt` buffers its entropy. The default source calls into OpenSSL for every fourth id.
const generator = new V7Generator({ nextUint32: () => randomInt(2 ** 32) });

/** Time-ordered, so that new rows land together in an index and sort as they were made. */
export function createId(): string {
  return generator.generate().toString();
}
