import {moveItem, removeItem, toggleValue, upsertItem} from '../../utils/lists';

const ITEMS = [{id: 1}, {id: 2}];

test('upsertItem replaces an item at its index', () => {
  expect(upsertItem(ITEMS, {id: 1, name: 'New'})).toEqual([
    {id: 1, name: 'New'},
    {id: 2},
  ]);
});

test('upsertItem appends an item with a new id', () => {
  expect(upsertItem(ITEMS, {id: 3})).toEqual([...ITEMS, {id: 3}]);
});

test('removeItem removes the item with the id', () => {
  expect(removeItem(ITEMS, 1)).toEqual([{id: 2}]);
});

test.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [0, -1, 'abc'],
  [2, 3, 'abc'],
  [-1, 0, 'abc'],
])(
  'moveItem from %i to %i turns abc into %s',
  (fromIndex, toIndex, expectedText) => {
    expect(moveItem([...'abc'], fromIndex, toIndex)).toEqual([...expectedText]);
  },
);

test.each([
  ['a', []],
  ['b', ['a', 'b']],
])('toggleValue with %j turns ["a"] into %j', (value, expectedValues) => {
  expect(toggleValue(['a'], value)).toEqual(expectedValues);
});
