import { paymentsApi } from '@grocer/core/payments/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { createPaymentMethod, deletePaymentMethod, updatePaymentMethod } from './edit-payment-methods';
import { listLedger } from './list-ledger';
import { listPaymentMethods } from './list-payment-methods';
import { recordPayment, recordRepayment } from './record-payment';
import { getRefundLimit, setRefundLimit } from './refund-limit';
import { listRefundableLines, refundOrder } from './refund-order';
import { writeOffOrder } from './write-off-order';

export const payments: Feature = {
  routes: [
    route(paymentsApi.listMethods, listPaymentMethods),
    route(paymentsApi.createMethod, createPaymentMethod),
    route(paymentsApi.updateMethod, updatePaymentMethod),
    route(paymentsApi.deleteMethod, deletePaymentMethod),
    route(paymentsApi.listLedger, listLedger),
    route(paymentsApi.recordPayment, recordPayment),
    route(paymentsApi.recordRepayment, recordRepayment),
    route(paymentsApi.writeOff, writeOffOrder),
    route(paymentsApi.listRefundableLines, listRefundableLines),
    route(paymentsApi.getRefundLimit, getRefundLimit),
    route(paymentsApi.setRefundLimit, setRefundLimit),
    route(paymentsApi.refund, refundOrder),
  ],
};
