export const KEY_SIZE = 44;
export const TILE_PADDING = 3;

/** Returns how many cells of `minCellWidth` fit across a tile's content. */
export function countCellsPerRow(contentWidth, minCellWidth) {
  return Math.max(Math.floor(contentWidth / minCellWidth), 1);
}

// A tile whose equal cells wrap onto more rows as it narrows.
function defineCells(cellCount, minCellWidth) {
  return {
    minColumns: 2,
    minCellWidth,
    getMinContentHeight: contentWidth =>
      KEY_SIZE *
      Math.ceil(cellCount / countCellsPerRow(contentWidth, minCellWidth)),
  };
}

/**
 * The tile types and their smallest usable sizes, in points. The component of
 * each is exported under the same key from screens/deck/tiles/index.js.
 */
export const TILE_TYPES = {
  vfo: {
    label: 'VFO',
    description: 'Frequency, knob, step and slices',
    isUntitled: true,
    minColumns: 4,
    defaultRows: 10,
    getMinContentHeight: () => 184,
  },
  band: {label: 'Band', description: '160 m to 6 m', ...defineCells(11, 49)},
  mode: {
    label: 'Mode',
    description: 'LSB to RTTY',
    ...defineCells(8, KEY_SIZE),
  },
  filter: {
    label: 'Filter',
    description: 'Widths for the current mode',
    ...defineCells(6, KEY_SIZE),
  },
  offsets: {
    label: 'RIT / XIT',
    description: 'Receive and transmit offsets',
    ...defineCells(2, 140),
  },
  receive: {
    label: 'Receive',
    description: 'AF gain, mute, AGC and preamp',
    ...defineCells(2, 140),
  },
  noise: {
    label: 'Noise',
    description: 'NR, NB, ANF and AGC threshold',
    ...defineCells(2, 140),
  },
  signal: {
    label: 'Signal',
    description: 'S-meter',
    isUntitled: true,
    ...defineCells(1, 140),
  },
  macros: {
    label: 'Macros',
    description: 'Your Safe and Caution macros',
    defaultRows: 4,
    ...defineCells(1, 140),
  },
  spots: {
    label: 'Spots',
    description: 'DX spots, needed ones first',
    minColumns: 3,
    defaultRows: 8,
    getMinContentHeight: () => 128,
  },
};
