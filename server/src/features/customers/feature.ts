import { customersApi } from '@grocer/core/customers/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { getCustomer } from './get-customer';
import { listCustomers } from './list-customers';
import { setCustomerBlocked } from './set-blocked';

export const customers: Feature = {
  routes: [
    route(customersApi.list, listCustomers),
    route(customersApi.get, getCustomer),
    route(customersApi.setBlocked, setCustomerBlocked),
  ],
};
