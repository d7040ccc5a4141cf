import {clampNumber} from '../numbers';
import {TILE_PADDING, TILE_TYPES} from './tileTypes';

export const COLUMN_COUNTS = {phone: 4, tablet: 12};
export const MAX_TILE_ROWS = 24;
export const TILE_GAP = 6;

const TABLET_MIN_SIDE = 600;
const MIN_ROW_HEIGHT = 28;
const MAX_ROW_HEIGHT = 38;
const MIN_COLUMN_WIDTH = 77;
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

export function isOverlapping(left, right) {
  return (
    left.col < right.col + right.w &&
    right.col < left.col + left.w &&
    left.row < right.row + right.h &&
    right.row < left.row + left.h
  );
}

function isAreaFree(area, tiles, columnCount) {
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

function countRows(tiles) {
  return Math.max(1, ...tiles.map(tile => tile.row + tile.h));
}

/** Widens each tile into the free columns to its right. */
function widenTiles(tiles, columnCount) {
  const widenedTiles = tiles.map(tile => ({...tile}));
  for (const tile of widenedTiles) {
    while (isAreaFree({...tile, w: tile.w + 1}, widenedTiles, columnCount)) {
      tile.w++;
    }
  }
  return widenedTiles;
}

/**
 * Lays out `tiles` in a viewport. After a rotation or in split view the grid has
 * another number of columns, and the tiles reflow in their stored order.
 * Returns `{frames, height}`; a frame is `{type, left, top, width, height}`.
 */
export function computeTileFrames({tiles, deviceClass}, viewport) {
  const blockCount = Math.floor(
    (viewport.width + TILE_GAP) / (MIN_COLUMN_WIDTH * COLUMN_COUNTS.phone),
  );
  const columnCount = clampNumber(
    blockCount * COLUMN_COUNTS.phone,
    COLUMN_COUNTS.phone,
    COLUMN_COUNTS.tablet,
  );
  const columnWidth = (viewport.width + TILE_GAP) / columnCount;
  const visibleRowCount = Math.floor(viewport.height / MIN_ROW_HEIGHT);

  const sizedTiles = tiles.map(({type, w, h}) => {
    const tile = {type, w: Math.min(w, columnCount)};
    const minRows = computeMinRows(tile, columnWidth);
    return {...tile, h: Math.max(Math.min(h, visibleRowCount), minRows)};
  });
  const packedTiles = packTiles(sizedTiles, columnCount);
  const placedTiles =
    columnCount === COLUMN_COUNTS[deviceClass]
      ? packedTiles
      : widenTiles(packedTiles, columnCount);

  const rowCount = countRows(placedTiles);
  const rowHeight = clampNumber(
    viewport.height / rowCount,
    MIN_ROW_HEIGHT,
    MAX_ROW_HEIGHT,
  );
  return {
    height: Math.floor(rowCount * rowHeight),
    frames: placedTiles.map(({type, col, row, w, h}) => ({
      type,
      left: col * columnWidth,
      top: row * rowHeight,
      width: w * columnWidth - TILE_GAP,
      height: h * rowHeight - TILE_GAP,
    })),
  };
}

/** Returns the index of the frame that contains, or is nearest to, a point. */
export function findNearestFrameIndex(frames, {x, y}) {
  const distances = frames.map(({left, top, width, height}) =>
    Math.hypot(
      x - clampNumber(x, left, left + width),
      y - clampNumber(y, top, top + height),
    ),
  );
  return distances.indexOf(Math.min(...distances));
}
