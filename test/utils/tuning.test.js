import {computeTunedFrequencyHz} from '../../utils/tuning';

test.each([
  [14_074_000, 3, 1000, 14_077_000],
  [14_074_000, -1, 1, 14_073_999],
  [7_150_040, 1, 100, 7_150_100],
  [7_150_060, 1, 100, 7_150_200],
  [40_000, -1, 10_000, 30_000],
  [31_000, -1, 10_000, null],
  [53_999_400, 1, 1000, 54_000_000],
  [54_000_000, 1, 1, null],
  [144_174_000, -1, 100, null],
])(
  '%i Hz with %i detents of %i Hz gives %s',
  (frequencyHz, detentCount, stepHz, expectedHz) => {
    expect(computeTunedFrequencyHz({frequencyHz, detentCount, stepHz})).toBe(
      expectedHz,
    );
  },
);
