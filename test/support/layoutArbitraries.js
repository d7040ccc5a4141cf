import * as fc from 'fast-check';
import {DEFAULT_LAYOUTS} from '../../utils/layouts/layouts';
import {
  addTile,
  moveTile,
  removeTile,
  resizeTile,
} from '../../utils/layouts/tileEdits';
import {TILE_TYPES} from '../../utils/layouts/tileTypes';

const EDITS = {addTile, removeTile, moveTile, resizeTile};

const typeArbitrary = fc.constantFrom(...Object.keys(TILE_TYPES));
const deltaArbitrary = fc.integer({min: -25, max: 25});
const editArbitrary = fc.oneof(
  fc.tuple(fc.constantFrom('addTile', 'removeTile'), typeArbitrary),
  fc.tuple(
    fc.constant('moveTile'),
    typeArbitrary,
    fc.integer({min: -1, max: 10}),
  ),
  fc.tuple(
    fc.constant('resizeTile'),
    typeArbitrary,
    fc.record({w: deltaArbitrary, h: deltaArbitrary}, {requiredKeys: []}),
  ),
);

/** A default layout after a random sequence of edits. */
export const editedLayoutArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.values(DEFAULT_LAYOUTS)),
    fc.array(editArbitrary, {maxLength: 30, size: 'max'}),
  )
  .map(([startLayout, edits]) =>
    edits.reduce(
      (layout, [name, ...parameters]) => EDITS[name](layout, ...parameters),
      startLayout,
    ),
  );
