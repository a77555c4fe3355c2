import { parse } from 'node:path';
import type { deliveryApi } from '@grocer/core/delivery/api';
import { roundDegrees } from '@grocer/core/delivery/outline';
import {
  MAX_ZONE_NAME_LENGTH,
  MAX_ZONES_PER_STORE,
  zoneArea,
  type ZoneFilePreview,
} from '@grocer/core/delivery/zone';
import type { ZoneShape } from '@grocer/core/delivery/zone-shape';
import type { Input } from '@grocer/core/endpoint';
import { z } from 'zod';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';
import { createFileRefusal, type ParsedFeature, parseZoneFile, type SimpleGeometry } from './parse-zone-file';

const PREVIEWS_PER_USER: RateLimit = { name: 'zone-previews', tries: 20, perMinutes: 1 };
/** Property names that may hold a feature's name, in order of preference. */
const NAME_PROPERTY_PATTERNS = [/^name$/i, /^(title|label|zone)$/i, /name/i];
/** Leaves room for the suffix that makes a repeated name unique. */
const MAX_BASE_NAME_LENGTH = MAX_ZONE_NAME_LENGTH - ' (999)'.length;

type Position = [lng: number, lat: number];

const DAMAGED = 'Its outline is damaged.';
const degrees = z
  .union([z.number(), z.string().regex(z.regexes.number, DAMAGED)], DAMAGED)
  .transform((value) => roundDegrees(Number(value)));
const position = z
  .tuple([degrees, degrees], z.unknown(), DAMAGED)
  .transform(([lng, lat]): Position => [lng, lat]);
const ring = z.array(position, DAMAGED).transform(closeRing);

const importedArea = zoneArea.extend({
  polygon: z
    .array(z.array(ring, DAMAGED))
    .min(1, "It isn't an area with an outline.")
    .transform(toShape)
    .pipe(zoneArea.shape.polygon),
});

export async function previewZoneFile(
  ctx: MemberContext,
  { file }: Input<typeof deliveryApi.previewZoneFile>,
): Promise<ZoneFilePreview> {
  await spendTry(ctx, PREVIEWS_PER_USER, ctx.userId);
  const features = await parseZoneFile(file);
  if (features.length === 0) throw createFileRefusal('There are no areas in this file.');
  if (features.length > MAX_ZONES_PER_STORE) {
    throw createFileRefusal(
      `This file has over ${MAX_ZONES_PER_STORE} areas. Export only those you deliver to.`,
    );
  }

  const preview: ZoneFilePreview = { areas: [], skipped: [] };
  const defaultName = normalizeName(parse(file.name).name) || 'Area';
  for (const feature of features) {
    const name = makeNameUnique(getFeatureName(feature) ?? defaultName, preview.areas);
    const result = importedArea.safeParse({ name, polygon: feature.geometries.flatMap(getPolygons) });
    if (result.success) preview.areas.push(result.data);
    else preview.skipped.push({ name, reason: result.error.issues[0]?.message ?? DAMAGED });
  }
  return preview;
}

function getFeatureName({ properties }: ParsedFeature): string | undefined {
  const keys = NAME_PROPERTY_PATTERNS.flatMap((pattern) =>
    Object.keys(properties).filter((key) => pattern.test(key)),
  );
  return keys
    .map((key) => properties[key])
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map((value) => normalizeName(String(value)))
    .find((name) => name !== '');
}

function normalizeName(text: string): string {
  return text
    .normalize()
    .replace(/[\s\p{Control}]+/gu, ' ')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .trim();
}

function makeNameUnique(baseName: string, areas: ZoneFilePreview['areas']): string {
  const usedNames = new Set(areas.map((area) => area.name.toLowerCase()));
  let name = baseName;
  for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++) name = `${baseName} (${suffix})`;
  return name;
}

function getPolygons({ type, coordinates }: SimpleGeometry): unknown[] {
  if (type === 'Polygon') return [coordinates];
  return type === 'MultiPolygon' ? coordinates : [];
}

function closeRing(positions: Position[]): Position[] {
  const isClosed = String(positions[0]) === String(positions.at(-1));
  return isClosed ? positions : [...positions, ...positions.slice(0, 1)];
}

function toShape(polygons: Position[][][]): ZoneShape {
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons.flat() }
    : { type: 'MultiPolygon', coordinates: polygons };
}
