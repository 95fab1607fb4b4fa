import type { Position } from '../../http/common_schemas.ts';

/** Rows from pole to pole. Each is about 500 m high. */
const ROW_COUNT = 40_000;
const COORDINATE_DIGITS = 6;

/** The centre of the one of `intervalCount` equal intervals from `-limit` to `limit` that holds `value`. */
function getIntervalCenter(value: number, limit: number, intervalCount: number): number {
  const intervalSize = (2 * limit) / intervalCount;
  const intervalIndex = Math.min(Math.floor((value + limit) / intervalSize), intervalCount - 1);
  return Number(((intervalIndex + 0.5) * intervalSize - limit).toFixed(COORDINATE_DIGITS));
}

/** The centre of the fixed cell that holds a position. Rows nearer a pole have fewer cells, so that all are as wide. */
export function toCellCenter({ lat, lng }: Position): Position {
  const centerLat = getIntervalCenter(lat, 90, ROW_COUNT);
  const columnCount = Math.round(2 * ROW_COUNT * Math.cos((centerLat * Math.PI) / 180));
  return { lat: centerLat, lng: getIntervalCenter(lng, 180, columnCount) };
}
