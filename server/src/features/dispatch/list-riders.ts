import type { DispatchRider } from '@grocer/core/dispatch/api';
import { type Page, wholeList } from '@grocer/core/page';
import type { TeamMember } from '@grocer/core/team/api';
import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { runs } from '../../db/tables/runs';
import { shifts } from '../../db/tables/shifts';
import { listStoreStops } from '../runs/list-stops';
import { listTeam } from '../team/list-team';
import { buildItinerary } from '../tracking/get-itinerary';
import { toDispatchOrder, toShift } from './present';

export async function listRiders(ctx: MemberContext): Promise<Page<DispatchRider>> {
  const { db, store } = ctx;
  const [team, openShifts, activeRuns, storeStops] = await Promise.all([
    listTeam(ctx),
    db
      .select()
      .from(shifts)
      .where(and(eq(shifts.storeId, store.id), isNull(shifts.endedAt))),
    db.select().from(runs).where(eq(runs.storeId, store.id)),
    listStoreStops(db, store.id),
  ]);

  async function toDispatchRider({ userId: riderId, name, role }: TeamMember): Promise<DispatchRider> {
    const shift = openShifts.find((row) => row.riderId === riderId);
    const run = activeRuns.find((row) => row.riderId === riderId);
    const riderStops = storeStops.filter(({ order }) => order.riderId === riderId);
    const { stops, isEstimate } = await buildItinerary(ctx, run, riderStops);
    return {
      riderId,
      name,
      role,
      shift: shift ? toShift(shift) : null,
      run: run ? { location: run.location, isEstimate } : null,
      stops: stops.map((stop) => ({ ...stop, order: toDispatchOrder(stop.order) })),
    };
  }
  const ridersFirst = team.items.toSorted((a, b) => Number(b.role === 'rider') - Number(a.role === 'rider'));
  return wholeList(await Promise.all(ridersFirst.map(toDispatchRider)));
}
