import { cardsApi } from '@grocer/core/cards/api';
import type { Charge } from '@grocer/core/cards/charge';
import { useEffect } from 'react';
import { showFailure } from '../../data/toast';
import { type Action, useAction } from '../../data/use-action';
import { useApi } from '../../data/use-api';
import { type Query, useQuery } from '../../data/use-query';

export function useCharge(chargeId: string): Query<Charge> {
  return useQuery(cardsApi.getCharge, { chargeId }, { refetchOn: ['charges'] });
}

export function useOrderCharge(orderId: string): Query<Charge> {
  return useQuery(cardsApi.getOrderCharge, { orderId }, { refetchOn: ['charges'] });
}

export function useCreateTopUp(): Action<typeof cardsApi.createTopUp> {
  return useAction(cardsApi.createTopUp, ['payment-methods']);
}

/** Asks the server to poll the gateway on mount, in case the gateway's notification is late. */
export function useChargeConfirmation(chargeId: string): void {
  const call = useApi();
  useEffect(() => {
    call(cardsApi.confirmCharge, { chargeId }).catch(showFailure);
  }, [call, chargeId]);
}
