import type { GatewayStatus } from '@grocer/core/cards/account';
import { cardsApi } from '@grocer/core/cards/api';
import type { Page } from '@grocer/core/page';
import { type PaymentMethod, paymentsApi } from '@grocer/core/payments/api';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

export function usePaymentMethods(): Query<Page<PaymentMethod>> {
  return useQuery(paymentsApi.listMethods, {}, { refetchOn: ['payment-methods'] });
}

export function useIsCardAccepted(): boolean {
  const methods = usePaymentMethods().data?.items ?? [];
  return methods.some(({ kind, enabled, available }) => kind === 'card' && enabled && available);
}

export function useCreatePaymentMethod(): Action<typeof paymentsApi.createMethod> {
  return useAction(paymentsApi.createMethod, ['payment-methods']);
}

export function useUpdatePaymentMethod(): Action<typeof paymentsApi.updateMethod> {
  return useAction(paymentsApi.updateMethod, ['payment-methods']);
}

export function useDeletePaymentMethod(): Action<typeof paymentsApi.deleteMethod> {
  return useAction(paymentsApi.deleteMethod, ['payment-methods']);
}

export function useGatewayStatus(): Query<GatewayStatus> {
  return useQuery(cardsApi.getAccount, {}, { refetchOn: ['payment-methods'] });
}

export function useConnectAccount(): Action<typeof cardsApi.connectAccount> {
  return useAction(cardsApi.connectAccount, ['payment-methods']);
}

export function useTestAccount(): Action<typeof cardsApi.testAccount> {
  return useAction(cardsApi.testAccount, ['payment-methods']);
}

export function useDisconnectAccount(): Action<typeof cardsApi.disconnectAccount> {
  return useAction(cardsApi.disconnectAccount, ['payment-methods']);
}
