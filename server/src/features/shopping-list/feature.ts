import { shoppingListApi } from '@grocer/core/shopping-list/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { matchList } from './match-list';

export const shoppingList: Feature = {
  routes: [route(shoppingListApi.match, matchList)],
};
