import {
  activateLayout,
  DEFAULT_LAYOUTS,
  layoutSchema,
  normalizeLayouts,
} from '../../../utils/layouts/layouts';

const {phone, tablet} = DEFAULT_LAYOUTS;
const SECOND_PHONE = {...phone, id: 'second', active: false};
const TILE = {type: 'mode', col: 0, row: 0, w: 4, h: 2};

function listActiveIds(layouts) {
  return layouts.filter(({active}) => active).map(({id}) => id);
}

test.each([
  ['overlapping tiles', [TILE, {...TILE, type: 'filter', row: 1}]],
  ['a repeated type', [TILE, {...TILE, row: 2}]],
  ['an unknown type', [{...TILE, type: 'transmit'}]],
  ['a tile outside the grid', [{...TILE, col: 1}]],
  ['a tile with too few columns', [{...TILE, w: 1, h: 24}]],
  ['a tile with too few rows', [{...TILE, h: 1}]],
  ['a tile with too many rows', [{...TILE, h: 25}]],
])('layoutSchema rejects %s', (_, tiles) => {
  expect(layoutSchema.safeParse({...phone, tiles}).success).toBe(false);
});

test('activateLayout changes only its own device class', () => {
  expect(
    listActiveIds(activateLayout([phone, SECOND_PHONE, tablet], SECOND_PHONE)),
  ).toEqual(['second', tablet.id]);
});

test.each([
  ['no layout', [], phone.id],
  ['no active layout', [SECOND_PHONE], 'second'],
  ['two active layouts', [phone, {...SECOND_PHONE, active: true}], phone.id],
])(
  'normalizeLayouts activates one per device class, given %s',
  (_, layouts, expectedId) => {
    expect(listActiveIds(normalizeLayouts(layouts))).toEqual([
      expectedId,
      tablet.id,
    ]);
  },
);
