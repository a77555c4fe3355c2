import type { Page } from '@grocer/core/page';
import { rulesApi } from '@grocer/core/rules/api';
import type { DescribedRule } from '@grocer/core/rules/rule';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

type RulesEndpoint = (typeof rulesApi)[keyof typeof rulesApi];

export function useRules(): Query<Page<DescribedRule>> {
  return useQuery(rulesApi.list, {}, { refetchOn: ['pricing'] });
}

export function useRulesAction<E extends RulesEndpoint>(endpoint: E): Action<E> {
  return useAction(endpoint, ['pricing']);
}
