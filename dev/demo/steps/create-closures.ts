import { api } from '@grocer/core/api';
import type { DemoStore } from '../demo';

export async function createClosures({ owner, branchIds, now }: DemoStore): Promise<void> {
  const getDate = (daysAhead: number): string => now.plus({ days: daysAhead }).toFormat('yyyy-MM-dd');
  await owner.call(api.delivery.createClosure, {
    reason: 'Stocktake',
    branchId: branchIds.second,
    startDate: getDate(5),
    endDate: getDate(5),
    endTime: '12:00',
  });
  await owner.call(api.delivery.createClosure, {
    reason: 'Staff holiday',
    startDate: getDate(23),
    endDate: getDate(24),
  });
}
