import { addGridSteps, calculateBoxDistanceKm, isEmptyBox, splitBox } from '../../geo/boxes.js';
import { calculateListingDistanceKm } from '../matching.js';

/** @typedef {import('../../geo/boxes.js').Box} Box */
/** @typedef {import('../../geo/points.js').Point} Point */

/**
 * A box that a search by distance has not read yet. No listing in it is nearer to the origin than
 * `distanceKm`. `afterId` is the last listing already read at its south-west corner.
 * @typedef {Box & {distanceKm: number, afterId?: string}} UnreadBox
 */

/**
 * @param {Box} box
 * @param {Point} origin
 * @returns {UnreadBox}
 */
export function addDistance(box, origin) {
  return { ...box, distanceKm: calculateBoxDistanceKm(origin, box) };
}

/**
 * @param {UnreadBox[]} boxes
 * @returns {UnreadBox[]} Nearest first.
 */
export function sortBoxes(boxes) {
  return [...boxes].sort((first, second) => first.distanceKm - second.distanceKm);
}

/**
 * Cuts boxes along the edges of `clipBox`, so that each part is inside it or outside it.
 * @param {UnreadBox[]} boxes
 * @param {Box} clipBox
 * @param {Point} origin
 * @returns {UnreadBox[]} The same listings, nearest first.
 */
export function splitBoxes(boxes, clipBox, origin) {
  const parts = boxes.flatMap((box) => {
    const boxParts = splitBox(box, clipBox);
    if (boxParts.length === 1) return [box];
    boxParts.find(({ south, west }) => south === box.south && west === box.west).afterId =
      box.afterId;
    return boxParts.map((part) => addDistance(part, origin));
  });
  return sortBoxes(parts);
}

/**
 * Joins each box to the one of the same width that it continues northwards, to save a query.
 * @param {UnreadBox[]} boxes
 * @returns {UnreadBox[]} The same listings, nearest first.
 */
export function joinBoxes(boxes) {
  const joinedBoxes = [];
  for (const box of [...boxes].sort((first, second) => first.south - second.south)) {
    const lowerBox = joinedBoxes.find(
      ({ north, west, east }) =>
        addGridSteps(north, 1) === box.south && west === box.west && east === box.east,
    );
    if (lowerBox && !lowerBox.afterId && !box.afterId) {
      lowerBox.north = box.north;
      lowerBox.distanceKm = Math.min(lowerBox.distanceKm, box.distanceKm);
    } else {
      joinedBoxes.push({ ...box });
    }
  }
  return sortBoxes(joinedBoxes);
}

/**
 * What is left of `box` after a query stopped at its limit: the rest of the last listing's row,
 * and the rows north of it.
 * @param {Box} box
 * @param {import('../listingTypes.js').Listing[]} listings The query's results.
 * @param {Point} origin
 * @returns {UnreadBox[]}
 */
export function getBoxRemainder({ north, west, east }, listings, origin) {
  const { id, lat, lng } = listings.at(-1);
  const row = { south: lat, north: lat, west: lng, east };
  const upperRows = { south: addGridSteps(lat, 1), north, west, east };
  const buildUnreadBoxes = (boxes) =>
    boxes.filter((box) => !isEmptyBox(box)).map((box) => addDistance(box, origin));
  if (listings[0].lat !== lat || listings[0].lng !== lng) {
    return buildUnreadBoxes([{ ...row, afterId: id }, upperRows]);
  }
  // Many listings share one pin. As a box of its own, the pin has an exact distance and is read in
  // id order, so its first listings are final without reading the rest.
  const distanceKm = calculateListingDistanceKm(listings[0], origin);
  return [
    { ...row, east: lng, afterId: id, distanceKm },
    ...buildUnreadBoxes([{ ...row, west: addGridSteps(lng, 1) }, upperRows]),
  ];
}

/**
 * @param {import('../ordering.js').SearchResult} result
 * @param {UnreadBox} box
 * @returns {boolean} Whether `result` sorts before every listing that `box` can hold.
 */
export function precedesBox({ listing, distanceKm }, box) {
  return distanceKm === box.distanceKm
    ? listing.id <= (box.afterId ?? '')
    : distanceKm < box.distanceKm;
}
