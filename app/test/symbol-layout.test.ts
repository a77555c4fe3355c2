import { DISC_SIZE, separateSymbols } from '../src/ui/map/symbol-layout';

const ZOOM = 12;
const DEGREES_PER_PIXEL = 360 / (512 * 2 ** ZOOM);

/** A disc on the equator, `x` pixels east and `y` pixels south of longitude 0 at `ZOOM`. */
const createDisc = (x: number, y: number, fields = {}) => ({
  lat: -y * DEGREES_PER_PIXEL,
  lng: x * DEGREES_PER_PIXEL,
  hasDisc: true,
  caption: undefined,
  ...fields,
});
const getPixelDistance = (a, b) => Math.hypot(a.lat - b.lat, a.lng - b.lng) / DEGREES_PER_PIXEL;

test('discs at one position are moved apart by at least their size', () => {
  const [first, second, third] = separateSymbols(
    [createDisc(0, 0), createDisc(0, 0), createDisc(0, 0)],
    ZOOM,
  );

  expect(getPixelDistance(first, second)).toBeGreaterThanOrEqual(DISC_SIZE);
  expect(getPixelDistance(first, third)).toBeGreaterThanOrEqual(DISC_SIZE);
  expect(getPixelDistance(second, third)).toBeGreaterThanOrEqual(DISC_SIZE);
});

test('nearby discs keep their exact positions at a zoom that separates them', () => {
  const discs = [createDisc(0, 0), createDisc(10, 0)];

  expect(separateSymbols(discs, ZOOM + 2)).toMatchObject(discs);
});

test('a caption that would cover another disc goes above its own disc, which does not move', () => {
  const rider = createDisc(0, -40, { caption: 'Sam' });

  const [, placedRider] = separateSymbols([createDisc(0, 0), rider], ZOOM);

  expect(placedRider).toEqual({ ...rider, captionSide: 'above' });
});

test('a fixed disc is not moved', () => {
  const pin = createDisc(5, 0, { isFixed: true });

  expect(separateSymbols([createDisc(0, 0), pin], ZOOM)[1]).toMatchObject(pin);
});

test('a disc is not moved off the top of a fitted view', () => {
  const discs = [-36, 0, 36, 0].map((x) => createDisc(x, 0));

  expect(separateSymbols(discs, ZOOM)[3].lat).toBeLessThan(0);
});
