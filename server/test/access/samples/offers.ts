import { createCode, createOffer, getCodeFields, getOfferFields } from '@grocer/dev/fixtures/offers';
import { members, owners, type Samples, staff, unique } from '../sample';

const HALF_PRICE = { kind: 'percent_off', percent: 50 } as const;

const getOfferArgs = async (shop) => getOfferFields([await shop.addProduct()], HALF_PRICE);
const createOfferId = async (shop) => (await createOffer(shop, [await shop.addProduct()], HALF_PRICE)).id;
const createUniqueCode = (shop) => createCode(shop, { code: unique('CODE') });

export const samples: Samples = {
  listRunning: { who: 'public' },
  list: { who: staff },
  create: { who: staff, args: getOfferArgs },
  update: {
    who: staff,
    args: async (shop) => ({ ...(await getOfferArgs(shop)), offerId: await createOfferId(shop) }),
  },
  delete: { who: staff, args: async (shop) => ({ offerId: await createOfferId(shop) }) },
  listCodes: { who: owners },
  createCode: { who: owners, args: () => getCodeFields({ code: unique('CODE') }) },
  updateCode: {
    who: owners,
    args: async (shop) => ({
      ...getCodeFields({ code: unique('CODE') }),
      codeId: (await createUniqueCode(shop)).id,
    }),
  },
  deleteCode: { who: owners, args: async (shop) => ({ codeId: (await createUniqueCode(shop)).id }) },
  checkCode: { who: members, args: async (shop) => ({ discountCode: (await createUniqueCode(shop)).code }) },
};
