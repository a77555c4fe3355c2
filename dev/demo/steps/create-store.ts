import assert from 'node:assert';
import { api } from '@grocer/core/api';
import type { DateTime } from 'luxon';
import { signIn } from '../../fixtures/person';
import { SHOP } from '../../fixtures/places';
import type { Site } from '../../server/start-site';
import { drawLogo } from '../catalog/draw-picture';
import { type DemoStore, TIME_ZONE } from '../demo';
import { demoEmail } from '../people';

const SECOND_BRANCH = { name: 'Market Street', address: '26 Market Street', lat: 51.47, lng: -0.07 };

export async function createStore(site: Site, now: DateTime): Promise<DemoStore> {
  const user = await signIn(site, demoEmail('owner'));
  await user.call(api.auth.updateAccount, { name: 'Nadia Hartley' });
  const { id, primaryColor, branches } = await user.call(api.stores.create, {
    name: "Hartley's Grocers",
    currency: 'GBP',
    timeZone: TIME_ZONE,
    units: { distance: 'mi', weight: 'kg', clock: '24h' },
    branch: { name: 'High Street', ...SHOP },
  });
  const [mainBranch] = branches;
  assert(mainBranch);

  const owner = user.at(id);
  const secondBranch = await owner.call(api.stores.createBranch, SECOND_BRANCH);
  await owner.call(api.billing.updateSettings, {
    feeTaxRate: 20,
    sellerDetails: `Hartley's Grocers Ltd\n${SHOP.address}\nVAT no. GB 000 0000 00`,
  });
  const logo = await owner.call(api.images.upload, { file: await drawLogo(primaryColor) });
  const store = await owner.call(api.stores.update, {
    logoUrl: logo.url,
    contactPhone: '020 7946 0142',
    contactEmail: 'hello@hartleys.example',
  });
  return { site, now, store, owner, branchIds: { main: mainBranch.id, second: secondBranch.id } };
}
