import assert from 'node:assert';
import { api } from '@grocer/core/api';
import type { Zone } from '@grocer/core/delivery/api';
import { shapeContains } from '@grocer/core/delivery/zone-shape';
import { mapAsync } from 'es-toolkit';
import { signIn } from '../../fixtures/person';
import { HOME } from '../../fixtures/places';
import { joinAsCustomer } from '../../fixtures/team';
import { TOWN_PLACES } from '../../server/town';
import { type Demo, type DemoCustomer, type DemoStore, HISTORY_DAYS } from '../demo';
import { demoEmail } from '../people';
import { random } from '../random';

type Profile = Pick<DemoCustomer, 'email' | 'contact' | 'orderFrequency' | 'activeFrom'>;

const CUSTOMER_COUNT = 110;
const REGULAR_COUNT = 25;
const DOOR_NOTES = ['Please knock, the baby is asleep', 'Second floor, no lift', 'Blue door, down the side'];

export async function createCustomers(
  { site, store, now }: DemoStore,
  zones: Zone[],
): Promise<Pick<Demo, 'customer' | 'otherCustomers'>> {
  const openingDay = now.minus({ days: HISTORY_DAYS }).startOf('day');
  const places = TOWN_PLACES.filter((place) => zones.some(({ polygon }) => shapeContains(polygon, place)));

  async function createCustomer(profile: Profile): Promise<DemoCustomer> {
    const zone = zones.find(({ polygon }) => shapeContains(polygon, profile.contact));
    assert(zone, `No zone contains ${profile.contact.address}`);
    const user = await signIn(site, profile.email);
    await user.call(api.auth.updateAccount, { name: profile.contact.contactName });
    return { ...(await joinAsCustomer(store, user)), ...profile, zone };
  }

  function generateProfile(index: number): Profile {
    const isRegular = index < REGULAR_COUNT;
    const [firstName, lastName] = [random.person.firstName(), random.person.lastName()];
    return {
      email: random.internet.email({ firstName, lastName, provider: 'demo.example' }).toLowerCase(),
      contact: {
        ...random.helpers.arrayElement(places),
        contactName: `${firstName} ${lastName}`,
        // Ofcom reserves 07700 900000 to 900999 for fiction.
        phone: `07700 900${random.string.numeric(3)}`,
        doorNote: random.datatype.boolean(0.3) ? random.helpers.arrayElement(DOOR_NOTES) : '',
      },
      orderFrequency: isRegular ? random.number.int({ min: 2, max: 4 }) : 1,
      activeFrom: openingDay.plus({ days: isRegular ? 0 : random.number.int(HISTORY_DAYS - 1) }),
    };
  }

  const profiles = Array.from({ length: CUSTOMER_COUNT }, (_, index) => generateProfile(index));
  return {
    customer: await createCustomer({
      email: demoEmail('customer'),
      contact: { ...HOME, contactName: 'Alice Morgan', phone: '07700 900123', doorNote: 'Ring the top bell' },
      orderFrequency: 3,
      activeFrom: openingDay,
    }),
    otherCustomers: await mapAsync(profiles, createCustomer, { concurrency: 8 }),
  };
}
