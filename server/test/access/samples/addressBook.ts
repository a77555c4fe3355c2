import { api } from '@grocer/core/api';
import { HOME } from '@grocer/dev/fixtures/places';
import { members, type Samples } from '../sample';

async function saveAddress(_shop, person) {
  return { addressId: (await person.call(api.addressBook.setCurrent, HOME)).id };
}

export const samples: Samples = {
  list: { who: members },
  setCurrent: { who: members, args: () => HOME },
  update: { who: members, args: async (shop, person) => ({ ...HOME, ...(await saveAddress(shop, person)) }) },
  delete: { who: members, args: saveAddress },
};
