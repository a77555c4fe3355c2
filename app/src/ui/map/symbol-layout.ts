import type { Point } from '@grocer/core/addresses/point';
import { CAMERA_PADDING } from './shape-layers';

export const DISC_SIZE = 34;
export const CAPTION_HEIGHT = 22;
export const MAX_CAPTION_WIDTH = 160;

/** Captions are not measured, so their width is estimated from these two, in pixels. */
const CHARACTER_WIDTH = 7;
const CAPTION_PADDING = 18;
/** The width of MapLibre's world at zoom 0, in pixels. */
const WORLD_SIZE = 512;
const SHIFT_DISTANCES = [9, 18, 27, 36, 45, 54, 63, 72];
const SHIFT_ANGLES = [0, 180, 270, 90, 330, 210, 30, 150, 300, 240, 60, 120].map(toRadians);

export type CaptionSide = 'below' | 'above';

/** A disc, a disc with a caption, or a caption alone. */
export interface MapSymbol extends Point {
  hasDisc: boolean;
  caption: string | undefined;
  /** Keeps it at its exact position. */
  isFixed?: boolean;
}

interface Pixel {
  x: number;
  y: number;
}

interface Placement extends Pixel {
  captionSide: CaptionSide;
}

/** `x` and `y` are the centre. */
interface Box extends Pixel {
  width: number;
  height: number;
  isRound?: boolean;
}

/**
 * Moves each symbol to the nearest position at which it overlaps no earlier one at `zoom`. If there is none
 * within `SHIFT_DISTANCES`, it stays where it is.
 */
export function separateSymbols<Item extends MapSymbol>(
  symbols: readonly Item[],
  zoom: number,
): (Item & { captionSide: CaptionSide })[] {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const occupiedBoxes: Box[] = [];
  // A fitted camera shows at least this far north. Its other sides have more padding.
  const viewTop = Math.min(...symbols.map((symbol) => toPixel(symbol, worldSize).y)) - CAMERA_PADDING.top;
  const isFree = (box: Box): boolean =>
    box.y - box.height / 2 >= viewTop && !occupiedBoxes.some((other) => areOverlapping(box, other));

  return symbols.map((symbol) => {
    const origin: Placement = { ...toPixel(symbol, worldSize), captionSide: 'below' };
    const candidates = symbol.isFixed ? [] : listPlacements(origin);
    const placement = candidates.find((candidate) => getBoxes(symbol, candidate).every(isFree)) ?? origin;
    occupiedBoxes.push(...getBoxes(symbol, placement));
    const isMoved = placement.x !== origin.x || placement.y !== origin.y;
    return { ...symbol, ...(isMoved && toPoint(placement, worldSize)), captionSide: placement.captionSide };
  });
}

/** Nearest first. */
function listPlacements({ x, y }: Pixel): Placement[] {
  const shiftedPixels = SHIFT_DISTANCES.flatMap((distance) =>
    SHIFT_ANGLES.map((angle) => ({ x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) })),
  );
  return [{ x, y }, ...shiftedPixels].flatMap((pixel) => [
    { ...pixel, captionSide: 'below' },
    { ...pixel, captionSide: 'above' },
  ]);
}

function getBoxes({ hasDisc, caption }: MapSymbol, { x, y, captionSide }: Placement): Box[] {
  const discBox = { x, y, width: DISC_SIZE, height: DISC_SIZE, isRound: true };
  if (caption === undefined) return [discBox];

  const width = Math.min(caption.length * CHARACTER_WIDTH + CAPTION_PADDING, MAX_CAPTION_WIDTH);
  const captionBox = { x, y, width, height: CAPTION_HEIGHT };
  if (!hasDisc) return [captionBox];

  const captionOffset = (DISC_SIZE + CAPTION_HEIGHT) / 2;
  return [discBox, { ...captionBox, y: captionSide === 'below' ? y + captionOffset : y - captionOffset }];
}

function areOverlapping(a: Box, b: Box): boolean {
  if (a.isRound && b.isRound) return Math.hypot(a.x - b.x, a.y - b.y) < DISC_SIZE;
  return Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;
}

/** The Web Mercator projection, with the origin at latitude and longitude 0. */
function toPixel({ lat, lng }: Point, worldSize: number): Pixel {
  const scale = worldSize / (2 * Math.PI);
  return { x: scale * toRadians(lng), y: -scale * Math.asinh(Math.tan(toRadians(lat))) };
}

function toPoint({ x, y }: Pixel, worldSize: number): Point {
  const scale = worldSize / (2 * Math.PI);
  return { lat: toDegrees(Math.atan(Math.sinh(-y / scale))), lng: toDegrees(x / scale) };
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}
