import { analyticsApi, type Report } from '@grocer/core/analytics/api';
import type { Args } from '@grocer/core/endpoint';
import { type Query, useQuery } from '../../data/use-query';

const THROTTLE_MS = 15_000;

export function useReport(args: Args<typeof analyticsApi.getReport>): Query<Report> {
  return useQuery(analyticsApi.getReport, args, {
    refetchOn: ['orders', 'products', 'store'],
    throttleMs: THROTTLE_MS,
  });
}
