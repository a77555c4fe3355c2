import { addressBookApi } from '@grocer/core/address-book/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { deleteAddress } from './delete-address';
import { listAddresses } from './list-addresses';
import { setCurrentAddress } from './set-current-address';
import { updateAddress } from './update-address';

export const addressBook: Feature = {
  routes: [
    route(addressBookApi.list, listAddresses),
    route(addressBookApi.setCurrent, setCurrentAddress),
    route(addressBookApi.update, updateAddress),
    route(addressBookApi.delete, deleteAddress),
  ],
};
