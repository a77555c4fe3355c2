import { authApi } from '@grocer/core/auth/api';
import { Refusal } from '@grocer/core/refusal';
import type { Services } from '@grocer/server/context';
import { startSession, userWithEmail } from '@grocer/server/features/auth/start-session';
import { Hono } from 'hono';

/** Signs in as any address with no proof, for the demo and the tests. */
export function instantSignIn(services: Services): Hono {
  return new Hono().post('/', async (c) => {
    const { data } = authApi.requestCode.input.safeParse(await c.req.json().catch(() => null));
    if (!data) throw new Refusal('invalid_input', 'Enter an email address.', 'email');
    const user = await userWithEmail(services.db, data.email, services.clock.now());
    return c.json(await startSession(services.db, services, user));
  });
}
