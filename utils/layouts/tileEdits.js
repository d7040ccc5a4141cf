// Each edit returns a valid layout. A layout holds at most one tile of a type.
import {moveItem} from '../lists';
import {clampNumber} from '../numbers';
import {COLUMN_COUNTS, computeMinRows, MAX_TILE_ROWS, packTiles} from './grid';
import {TILE_TYPES} from './tileTypes';

export function replaceTiles(layout, tiles) {
  return {
    ...layout,
    tiles: packTiles(tiles, COLUMN_COUNTS[layout.deviceClass]),
  };
}

export function findTile(layout, type) {
  return layout.tiles.find(tile => tile.type === type);
}

/** Returns the `[min, max]` that `w` and `h` of `tile` can have. */
export function getSizeLimits(layout, tile) {
  return {
    w: [TILE_TYPES[tile.type].minColumns, COLUMN_COUNTS[layout.deviceClass]],
    h: [computeMinRows(tile), MAX_TILE_ROWS],
  };
}

export function addTile(layout, type) {
  if (findTile(layout, type)) {
    return layout;
  }
  const tile = {type, w: COLUMN_COUNTS.phone};
  const h = TILE_TYPES[type].defaultRows ?? computeMinRows(tile);
  return replaceTiles(layout, [...layout.tiles, {...tile, h}]);
}

export function removeTile(layout, type) {
  return replaceTiles(
    layout,
    layout.tiles.filter(tile => tile.type !== type),
  );
}

export function moveTile(layout, type, toIndex) {
  const fromIndex = layout.tiles.indexOf(findTile(layout, type));
  return replaceTiles(layout, moveItem(layout.tiles, fromIndex, toIndex));
}

/** `delta` is `{w, h}` in columns and rows; either may be absent. */
export function resizeTile(layout, type, delta) {
  const tile = findTile(layout, type);
  if (!tile) {
    return layout;
  }
  const w = clampNumber(
    tile.w + (delta.w ?? 0),
    ...getSizeLimits(layout, tile).w,
  );
  const h = clampNumber(
    tile.h + (delta.h ?? 0),
    ...getSizeLimits(layout, {type, w}).h,
  );
  return replaceTiles(
    layout,
    layout.tiles.map(other => (other === tile ? {type, w, h} : other)),
  );
}
