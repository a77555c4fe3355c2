import { stockApi } from '@grocer/core/stock/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { adjustStock } from './adjust-stock';
import { countStock } from './count-stock';
import { deleteLot } from './delete-lot';
import { getStockLevel } from './get-stock-level';
import { listExpiringLots } from './list-expiring-lots';
import { listStockMoves } from './list-stock-moves';
import { receiveStock } from './receive-stock';
import { recordWaste } from './record-waste';
import { transferStock } from './transfer-stock';
import { wasteLot } from './waste-lot';

export const stock: Feature = {
  routes: [
    route(stockApi.getLevel, getStockLevel),
    route(stockApi.listMoves, listStockMoves),
    route(stockApi.adjust, adjustStock),
    route(stockApi.receive, receiveStock),
    route(stockApi.count, countStock),
    route(stockApi.recordWaste, recordWaste),
    route(stockApi.transfer, transferStock),
    route(stockApi.listExpiring, listExpiringLots),
    route(stockApi.wasteLot, wasteLot),
    route(stockApi.deleteLot, deleteLot),
  ],
};
