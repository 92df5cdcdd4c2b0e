import { createClusterIndex } from './clusters.js';
import { findChangedArea, getAreaRegion } from './regions.js';

const ORIGIN = { lat: 55.752, lng: 37.616 };
const AREA = { origin: ORIGIN, radiusKm: 3 };
const REGION = getAreaRegion(AREA);

const createIndex = (points) =>
  createClusterIndex(
    'vacancy',
    points.map((point, index) => ({ listing: { id: `id${index}`, ...point } })),
  );

describe('createClusterIndex', () => {
  it.each([10, 17, 21])('keeps coincident pins as one group in list order at zoom %d', (zoom) => {
    const groups = createIndex([ORIGIN, ORIGIN, ORIGIN]).getGroups(REGION, zoom);

    expect(groups).toHaveLength(1);
    expect(groups[0].expansionZoom).toBeNull();
    expect(groups[0].results.map(({ listing }) => listing.id)).toEqual(['id0', 'id1', 'id2']);
  });

  it('separates neighbouring rounded points at the expansion zoom', () => {
    const index = createIndex([ORIGIN, { lat: 55.752, lng: 37.617 }]);
    const [{ expansionZoom }] = index.getGroups(REGION, 10);

    expect(index.getGroups(REGION, expansionZoom - 1)).toHaveLength(1);
    expect(index.getGroups(REGION, expansionZoom)).toHaveLength(2);
  });
});

describe('findChangedArea', () => {
  it('ignores a short pan', () => {
    expect(findChangedArea({ ...REGION, lat: 55.754 }, AREA)).toBeNull();
  });

  it('keeps the radius after a long pan', () => {
    expect(findChangedArea({ ...REGION, lat: 55.8 }, AREA)).toEqual({
      origin: { lat: 55.8, lng: 37.616 },
      radiusKm: 3,
    });
  });

  it.each([
    [0.3, 1],
    [3, 10],
    [100, 25],
  ])('gives a view %d times as wide a radius of %d km', (scale, expectedRadiusKm) => {
    const region = { ...REGION, lngDelta: REGION.lngDelta * scale };

    expect(findChangedArea(region, AREA).radiusKm).toBe(expectedRadiusKm);
  });
});
