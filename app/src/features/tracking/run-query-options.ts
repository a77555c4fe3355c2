import { MINUTE } from '@grocer/core/clock';
import type { QueryOptions } from '../../data/use-query';

/** Expected times also change without an event, when a rider with location off falls behind. */
export const RUN_QUERY_OPTIONS: QueryOptions = {
  refetchOn: ['orders', 'assignments', 'runs', 'rider_locations', 'team'],
  refetchIntervalMs: MINUTE,
};
