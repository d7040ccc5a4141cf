import * as fc from 'fast-check';
import {
  computeFilterEdges,
  findFilterPresetHz,
  getFilterWidthsHz,
  MAX_FILTER_WIDTH_HZ,
  MIN_FILTER_WIDTH_HZ,
} from '../../utils/filters';
import {assertProperty} from '../support/properties';

const ADJUSTABLE_MODES = [
  'LSB',
  'USB',
  'CW',
  'AM',
  'SAM',
  'DFM',
  'DIGU',
  'DIGL',
  'RTTY',
];

test.each([
  [{mode: 'USB'}, 2700, 100, 2800],
  [{mode: 'LSB'}, 2700, -2800, -100],
  [{mode: 'CW'}, 500, -250, 250],
  [{mode: 'AM'}, 6000, -3000, 3000],
  [{mode: 'DIGU'}, 3000, 0, 3000],
  [{mode: 'DIGL'}, 3000, -3000, 0],
  [{mode: 'DIGU'}, 600, 1200, 1800],
  [{mode: 'DIGL'}, 600, -2510, -1910],
  [{mode: 'DIGU', diguOffsetHz: 200}, 600, 0, 600],
  [{mode: 'RTTY'}, 400, -285, 115],
  [{mode: 'RTTY', rttyShiftHz: 850}, 250, -900, 50],
])(
  '%j at %i Hz has the edges %i and %i',
  (slice, widthHz, filterLo, filterHi) => {
    expect(computeFilterEdges(slice, widthHz)).toEqual({filterLo, filterHi});
  },
);

test.each(['FM', 'NFM', 'FDVU', undefined])(
  '%s has no adjustable filter',
  mode => {
    expect(computeFilterEdges({mode}, 3000)).toBeNull();
    expect(getFilterWidthsHz(mode)).toEqual([]);
  },
);

test.each(ADJUSTABLE_MODES)('each %s preset is found from its edges', mode => {
  const widthsHz = getFilterWidthsHz(mode);

  expect(
    widthsHz.map(widthHz =>
      findFilterPresetHz({mode, ...computeFilterEdges({mode}, widthHz)}),
    ),
  ).toEqual(widthsHz);
});

test('every width gives ascending integer edges within 12 kHz', () => {
  assertProperty(
    fc.property(
      fc.constantFrom(...ADJUSTABLE_MODES),
      fc.integer({min: MIN_FILTER_WIDTH_HZ, max: MAX_FILTER_WIDTH_HZ}),
      (mode, widthHz) => {
        const {filterLo, filterHi} = computeFilterEdges({mode}, widthHz);

        expect(filterLo).toBeLessThan(filterHi);
        expect(
          [filterLo, filterHi].every(
            edgeHz => Number.isInteger(edgeHz) && Math.abs(edgeHz) <= 12_000,
          ),
        ).toBe(true);
      },
    ),
  );
});
