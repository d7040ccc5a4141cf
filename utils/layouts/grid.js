import {TILE_PADDING, TILE_TYPES} from './tileTypes';

export const COLUMN_COUNTS = {phone: 4, tablet: 12};
export const MAX_TILE_ROWS = 24;
export const TILE_GAP = 6;

const TABLET_MIN_SIDE = 600;
export const MIN_ROW_HEIGHT = 28;
// Stored sizes are validated at the column width of a 390 pt phone.
const NOMINAL_COLUMN_WIDTH = 95;

export function getDeviceClass({width, height}) {
  return Math.min(width, height) >= TABLET_MIN_SIDE ? 'tablet' : 'phone';
}

export function computeMinRows({type, w}, columnWidth = NOMINAL_COLUMN_WIDTH) {
  const frameSize = TILE_GAP + 2 * TILE_PADDING;
  const contentHeight = TILE_TYPES[type].getMinContentHeight(
    w * columnWidth - frameSize,
  );
  return Math.ceil((contentHeight + frameSize) / MIN_ROW_HEIGHT);
}

function isOverlapping(left, right) {
  return (
    left.col < right.col + right.w &&
    right.col < left.col + left.w &&
    left.row < right.row + right.h &&
    right.row < left.row + left.h
  );
}

export function isAreaFree(area, tiles, columnCount) {
  return (
    area.col + area.w <= columnCount &&
    !tiles.some(tile => tile.type !== area.type && isOverlapping(tile, area))
  );
}

/** Gives each tile, in order, the topmost and then leftmost free position. */
export function packTiles(tiles, columnCount) {
  const packedTiles = [];
  for (const {type, w, h} of tiles) {
    const rows = [0, ...packedTiles.map(tile => tile.row + tile.h)];
    const columns = [0, ...packedTiles.map(tile => tile.col + tile.w)];
    const position = rows
      .flatMap(row => columns.map(col => ({type, col, row, w, h})))
      .sort((left, right) => left.row - right.row || left.col - right.col)
      .find(area => isAreaFree(area, packedTiles, columnCount));
    packedTiles.push(position);
  }
  return packedTiles;
}

/** Whether the tiles are distinct, usable, inside the grid and not overlapping. */
export function areTilesValid(tiles, deviceClass) {
  return (
    new Set(tiles.map(({type}) => type)).size === tiles.length &&
    tiles.every(
      tile =>
        tile.w >= TILE_TYPES[tile.type].minColumns &&
        tile.h >= computeMinRows(tile) &&
        tile.h <= MAX_TILE_ROWS &&
        isAreaFree(tile, tiles, COLUMN_COUNTS[deviceClass]),
    )
  );
}
