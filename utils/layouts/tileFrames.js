import {clampNumber} from '../numbers';
import {
  COLUMN_COUNTS,
  computeMinRows,
  isAreaFree,
  MIN_ROW_HEIGHT,
  packTiles,
  TILE_GAP,
} from './grid';

const MAX_ROW_HEIGHT = 38;
const MIN_COLUMN_WIDTH = 77;
// A window holds one to three blocks, each as wide as a phone layout.
const BLOCK_COLUMNS = COLUMN_COUNTS.phone;

function countRows(tiles) {
  return Math.max(1, ...tiles.map(tile => tile.row + tile.h));
}

/** Rounds a width to whole blocks, so that reflowed tiles line up. */
function snapToBlocks(w) {
  return w <= BLOCK_COLUMNS / 2
    ? w
    : Math.round(w / BLOCK_COLUMNS) * BLOCK_COLUMNS;
}

/** Grows each tile into the free cells to its right, and then below it. */
function fillGaps(tiles, columnCount) {
  const rowCount = countRows(tiles);
  const grownTiles = tiles.map(tile => ({...tile}));
  const canOccupy = area =>
    area.row + area.h <= rowCount && isAreaFree(area, grownTiles, columnCount);
  for (const dimension of ['w', 'h']) {
    for (const tile of grownTiles) {
      while (canOccupy({...tile, [dimension]: tile[dimension] + 1})) {
        tile[dimension]++;
      }
    }
  }
  return grownTiles;
}

/**
 * Lays out `tiles` in a viewport. After a rotation or in split view the grid has
 * another number of columns, and the tiles reflow in their stored order.
 * Returns `{frames, height}`; a frame is `{type, left, top, width, height}`.
 */
export function computeTileFrames({tiles, deviceClass}, viewport) {
  const blockCount = Math.floor(
    (viewport.width + TILE_GAP) / (MIN_COLUMN_WIDTH * BLOCK_COLUMNS),
  );
  const columnCount = clampNumber(
    blockCount * BLOCK_COLUMNS,
    BLOCK_COLUMNS,
    COLUMN_COUNTS.tablet,
  );
  const columnWidth = (viewport.width + TILE_GAP) / columnCount;
  const visibleRowCount = Math.floor(viewport.height / MIN_ROW_HEIGHT);
  const isReflowed = columnCount !== COLUMN_COUNTS[deviceClass];

  const sizedTiles = tiles.map(({type, w, h}) => {
    const tile = {
      type,
      w: Math.min(isReflowed ? snapToBlocks(w) : w, columnCount),
    };
    const minRows = computeMinRows(tile, columnWidth);
    return {...tile, h: Math.max(Math.min(h, visibleRowCount), minRows)};
  });
  const packedTiles = packTiles(sizedTiles, columnCount);
  const placedTiles = isReflowed
    ? fillGaps(packedTiles, columnCount)
    : packedTiles;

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
