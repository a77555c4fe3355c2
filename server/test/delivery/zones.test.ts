import { api } from '@grocer/core/api';
import { toPolygon } from '@grocer/core/delivery/outline';
import { FAR_AWAY, HOME, SHOP, squareAround } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { site } from '../support/site';

const OUTSIDE_ZONES = { code: 'outside_zones', message: "We don't deliver here yet." };

const findZone = (shop, point) => shop.customer.call(api.delivery.findZone, point);
const listZones = async (shop) => (await shop.owner.call(api.delivery.listZones, {})).items;
const updateZone = (shop, changes) =>
  shop.owner.call(api.delivery.updateZone, { zoneId: shop.zone.id, ...changes });
const importAreas = (shop, areas) =>
  shop.owner.call(api.delivery.importZones, { areas, fee: 150, minOrder: 0 });

describe('editing a zone', () => {
  test('a reshaped zone applies at once, even within the same bounding box', async () => {
    const shop = await openShop(site);
    await findZone(shop, HOME);
    const southWestHalf = toPolygon([
      { lat: 51.48, lng: -0.12 },
      { lat: 51.48, lng: -0.08 },
      { lat: 51.52, lng: -0.12 },
    ]);

    await updateZone(shop, { polygon: southWestHalf });

    await expect(findZone(shop, HOME)).rejects.toMatchObject(OUTSIDE_ZONES);
  });

  test('a moved zone serves its new area', async () => {
    const shop = await openShop(site);
    await updateZone(shop, { polygon: squareAround(FAR_AWAY) });
    expect(await findZone(shop, FAR_AWAY)).toMatchObject({ id: shop.zone.id, branchId: shop.branchId });
  });

  test('fields that are not sent keep their values', async () => {
    const shop = await openShop(site);
    expect(await updateZone(shop, { fee: 450 })).toEqual({ ...shop.zone, fee: 450 });
  });

  test('an inactive zone takes no orders', async () => {
    const shop = await openShop(site);
    await updateZone(shop, { active: false });
    await expect(shop.placeOrder([[await shop.addProduct(), 1]])).rejects.toMatchObject(OUTSIDE_ZONES);
  });

  test('a zone with orders can be deleted', async () => {
    const shop = await openShop(site);
    await shop.placeOrder([[await shop.addProduct(), 1]]);

    await shop.owner.call(api.delivery.deleteZone, { zoneId: shop.zone.id });

    expect(await listZones(shop)).toEqual([]);
    await expect(findZone(shop, HOME)).rejects.toMatchObject(OUTSIDE_ZONES);
  });

  test('a self-intersecting outline is refused', async () => {
    const shop = await openShop(site);
    const polygon = toPolygon([
      { lat: 0, lng: 0 },
      { lat: 1, lng: 1 },
      { lat: 0, lng: 1 },
      { lat: 1, lng: 0 },
    ]);
    await expect(updateZone(shop, { polygon })).rejects.toMatchObject({
      message: 'The outline crosses itself.',
      field: 'polygon',
    });
  });
});

describe('importing areas', () => {
  test('an address in a hole is outside the zone', async () => {
    const shop = await openShop(site);
    const coordinates = [...squareAround(FAR_AWAY).coordinates, ...squareAround(FAR_AWAY, 0.005).coordinates];

    await importAreas(shop, [{ name: 'Ring', polygon: { type: 'Polygon', coordinates } }]);

    await expect(findZone(shop, FAR_AWAY)).rejects.toMatchObject(OUTSIDE_ZONES);
    expect(await findZone(shop, { ...FAR_AWAY, lat: FAR_AWAY.lat + 0.01 })).toMatchObject({ name: 'Ring' });
  });

  test('each part of a multi-part zone is served', async () => {
    const shop = await openShop(site);
    const coordinates = [squareAround(SHOP).coordinates, squareAround(FAR_AWAY).coordinates];

    await importAreas(shop, [{ name: 'Two towns', polygon: { type: 'MultiPolygon', coordinates } }]);

    expect(await findZone(shop, HOME)).toMatchObject({ name: 'Two towns' });
    expect(await findZone(shop, FAR_AWAY)).toMatchObject({ name: 'Two towns' });
  });

  test("an area with an existing zone's name replaces only the outline", async () => {
    const shop = await openShop(site);
    const polygon = squareAround(FAR_AWAY);
    await importAreas(shop, [{ name: 'TOWN', polygon }]);
    expect(await listZones(shop)).toEqual([{ ...shop.zone, polygon }]);
  });

  test('an import that exceeds the zone limit saves nothing', async () => {
    const shop = await openShop(site);
    const areas = Array.from({ length: 300 }, (_, index) => ({
      name: `Area ${index}`,
      polygon: shop.zone.polygon,
    }));

    await expect(importAreas(shop, areas)).rejects.toMatchObject({ code: 'limit_reached' });
    expect(await listZones(shop)).toEqual([shop.zone]);
  });
});
