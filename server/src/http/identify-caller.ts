import type { Access } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { checkMembership, checkSession, readToken } from '../access/check-access';
import { normalizeClientAddress } from '../access/client-address';
import { limitPublicRequests } from '../access/public-rate-limit';
import { authenticateTill } from '../access/till-keys';
import type { MemberContext, PublicContext, Services, TillContext, UserContext } from '../context';
import { readPathId } from './read-input';

export async function identifyCaller(
  c: Context,
  access: Access,
  services: Services,
): Promise<PublicContext | TillContext | UserContext | MemberContext> {
  const clientAddress = normalizeClientAddress(readClientAddress(c, services.settings.proxyHops));
  if (access === 'public') {
    await limitPublicRequests(clientAddress);
    return { ...services, clientAddress };
  }

  const token = c.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';
  if (access === 'till') {
    const tillKey = await authenticateTill(services, readPathId(c, 'storeId'), token);
    return { ...services, clientAddress, tillKey };
  }

  const claims = readToken(services, token);
  if (access === 'user') {
    await checkSession(services, claims);
    return { ...services, ...claims, clientAddress };
  }
  const { role, store, branches } = await checkMembership(services, claims, readPathId(c, 'storeId'), access);
  if (store.closed && c.req.method !== 'GET') {
    throw new Refusal('wrong_state', "This store has closed for good, so it can't be changed.");
  }
  return { ...services, ...claims, clientAddress, role, store, branches };
}

/** Counts back through our own proxies only, since a client can write the rest of the header itself. */
function readClientAddress(c: Context, proxyHops: number): string {
  const forwarded = proxyHops > 0 ? c.req.header('X-Forwarded-For')?.split(',').at(-proxyHops) : undefined;
  return forwarded?.trim() ?? getConnInfo(c).remote.address ?? '';
}
