import { api } from '@grocer/core/api';
import type { Person } from '@grocer/dev/fixtures/person';

export async function getLatestOrder(customer: Person) {
  const [{ id: orderId }] = (await customer.call(api.orders.list, {})).items;
  return customer.call(api.orders.get, { orderId });
}
