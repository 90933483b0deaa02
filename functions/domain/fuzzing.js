import { EARTH_RADIUS_METERS, getDestination, toRadians } from './geometry.js';

export const GRID_CELL_METERS = 500;
export const MAX_FUZZ_OFFSET_METERS = 250;

const ROW_COUNT = Math.round((Math.PI * EARTH_RADIUS_METERS) / GRID_CELL_METERS);

/** Each row has its own column count, which keeps cells about 500 m wide at every latitude. */
export function getGridCell({ lat, lng }) {
  const rowIndex = Math.min(ROW_COUNT - 1, Math.floor(((lat + 90) / 180) * ROW_COUNT));
  const centerLat = ((rowIndex + 0.5) / ROW_COUNT) * 180 - 90;
  const columnCount = Math.round(2 * ROW_COUNT * Math.cos(toRadians(centerLat)));
  const columnIndex = Math.floor(((lng + 180) / 360) * columnCount) % columnCount;
  const centerLng = ((columnIndex + 0.5) / columnCount) * 360 - 180;
  return { id: `${rowIndex}:${columnIndex}`, center: { lat: centerLat, lng: centerLng } };
}

/**
 * Returns `{ gridCell, fuzzLat, fuzzLng }`, which depends on `position` only through its grid cell.
 * `previous` is the last result; its offset is kept while the cell is the same.
 * `getRandom` returns a number in [0, 1).
 */
export function fuzzPosition(position, previous, getRandom = Math.random) {
  const cell = getGridCell(position);
  if (previous?.gridCell === cell.id) {
    return { gridCell: cell.id, fuzzLat: previous.fuzzLat, fuzzLng: previous.fuzzLng };
  }
  // The square root makes the offset uniform over the area of the disc.
  const offsetMeters = MAX_FUZZ_OFFSET_METERS * Math.sqrt(getRandom());
  const { lat, lng } = getDestination(cell.center, offsetMeters, 360 * getRandom());
  return { gridCell: cell.id, fuzzLat: lat, fuzzLng: lng };
}
