import * as fc from 'fast-check';
import {DEFAULT_LAYOUTS, layoutSchema} from '../../../utils/layouts/layouts';
import {
  addTile,
  findTile,
  moveTile,
  removeTile,
  resizeTile,
} from '../../../utils/layouts/tileEdits';
import {editedLayoutArbitrary} from '../../support/layoutArbitraries';
import {assertProperty} from '../../support/properties';

const {phone} = DEFAULT_LAYOUTS;

test('any sequence of edits keeps the layout valid', () => {
  assertProperty(
    fc.property(editedLayoutArbitrary, layout => {
      expect(layoutSchema.parse(layout)).toEqual(layout);
    }),
  );
});

test('addTile appends the tile below the others', () => {
  expect(addTile(phone, 'spots').tiles.at(-1)).toEqual({
    type: 'spots',
    col: 0,
    row: 22,
    w: 4,
    h: 8,
  });
});

test('addTile adds no second tile of a type', () => {
  expect(addTile(phone, 'vfo')).toEqual(phone);
});

test('removeTile closes the gap', () => {
  expect(removeTile(phone, 'vfo').tiles[0]).toMatchObject({
    type: 'band',
    row: 0,
  });
});

test('moveTile changes the order and the positions', () => {
  expect(moveTile(phone, 'mode', 0).tiles.slice(0, 2)).toMatchObject([
    {type: 'mode', row: 0},
    {type: 'vfo', row: 2},
  ]);
});

test('resizeTile adds the rows that a narrower tile needs', () => {
  expect(findTile(resizeTile(phone, 'mode', {w: -2}), 'mode')).toMatchObject({
    w: 2,
    h: 4,
  });
});

test('resizeTile stops at the limits of the grid', () => {
  expect(
    findTile(resizeTile(phone, 'vfo', {w: 1, h: 99}), 'vfo'),
  ).toMatchObject({w: 4, h: 24});
});
