import { z } from 'zod';
import { id, requiredText } from '../fields';
import { money } from '../money';
import { isSelfIntersecting } from './outline';
import { zoneShape } from './zone-shape';

export const MAX_ZONE_NAME_LENGTH = 80;
export const MAX_ZONES_PER_STORE = 300;
export const MAX_VERTICES_PER_STORE = 100_000;

export const zoneArea = z.object({
  name: requiredText(MAX_ZONE_NAME_LENGTH, 'Give the zone a name.'),
  polygon: zoneShape.refine((shape) => !isSelfIntersecting(shape), 'The outline crosses itself.'),
});
export type ZoneArea = z.output<typeof zoneArea>;

export const zonePricing = z.object({
  fee: money,
  minOrder: money,
  freeAbove: money.nullable().optional(),
  branchId: id.optional(),
});

export const zoneFields = z.object({
  ...zoneArea.shape,
  ...zonePricing.shape,
  active: z.boolean().optional(),
});

export const zoneTerms = zonePricing.required().extend({ id, name: z.string() });
export type ZoneTerms = z.output<typeof zoneTerms>;

export const zone = zoneTerms.extend({ polygon: zoneShape, active: z.boolean() });
export type Zone = z.output<typeof zone>;

export const zoneFilePreview = z.object({
  areas: z.array(zone.pick({ name: true, polygon: true })),
  skipped: z.array(z.object({ name: z.string(), reason: z.string() })),
});
export type ZoneFilePreview = z.output<typeof zoneFilePreview>;

/** An imported area replaces the outline of the branch's zone with the same name, in any letter case. */
export function findZoneToReplace<Existing extends Pick<Zone, 'name' | 'branchId'>>(
  zones: readonly Existing[],
  branchId: string | undefined,
  areaName: string,
): Existing | undefined {
  return zones.find(
    (existing) => existing.branchId === branchId && existing.name.toLowerCase() === areaName.toLowerCase(),
  );
}
