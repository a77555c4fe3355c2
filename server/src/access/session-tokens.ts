import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';

export interface SessionClaims {
  userId: string;
  sessionId: string;
}

/** A token only names a session. The session's row says whether it still holds. */
export interface SessionTokens {
  sign: (claims: SessionClaims) => string;
  verify: (token: string) => SessionClaims | undefined;
}

const MAX_CACHED_TOKEN_BYTES = 2e6;

export function createSessionTokens(secret: string): SessionTokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256' });
  const verify = createVerifier({ key: secret, algorithms: ['HS256'] });
  // The verifier's own cache hashes the token on every call.
  const claimsByToken = new LRUCache<string, SessionClaims>({
    maxSize: MAX_CACHED_TOKEN_BYTES,
    sizeCalculation: (_claims, token) => token.length,
    memoMethod(token) {
      const { sub, jti }: { sub: string; jti: string } = verify(token);
      return { userId: sub, sessionId: jti };
    },
  });
  return {
    sign: ({ userId, sessionId }) => sign({ sub: userId, jti: sessionId }),
    verify(token) {
      try {
        return claimsByToken.memo(token);
      } catch {
        return undefined;
      }
    },
  };
}
