import { createSigner, createVerifier } from 'fast-jwt';

export interface SessionClaims {
  userId: string;
  sessionId: string;
}

/** A token only names a session. The session's row says whether it still holds. */
export interface SessionTokens {
  sign: (claims: SessionClaims) => string;
  verify: (token: string) => SessionClaims | undefined;
}

export function createSessionTokens(secret: string): SessionTokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256' });
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], cache: 10_000 });
  return {
    sign: ({ userId, sessionId }) => sign({ sub: userId, jti: sessionId }),
    verify(token) {
      try {
        const { sub, jti }: { sub: string; jti: string } = verify(token);
        return { userId: sub, sessionId: jti };
      } catch {
        return undefined;
      }
    },
  };
}
