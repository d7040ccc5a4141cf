import {findBand, RADIO_BANDS} from '../../utils/bands';

test.each([
  [13_999_999, undefined],
  [14_000_000, '20m'],
  [14_350_000, '20m'],
  [14_350_001, undefined],
  [135_700, '2190m'],
  [5_357_000, '60m'],
  [432_100_000, '70cm'],
])('%i Hz is in band %s', (frequencyHz, expectedName) => {
  expect(findBand(frequencyHz)?.name).toBe(expectedName);
});

test('RADIO_BANDS holds the bands that the band command accepts', () => {
  expect(RADIO_BANDS.map(({name}) => name).join(' ')).toBe(
    '160m 80m 60m 40m 30m 20m 17m 15m 12m 10m 6m',
  );
});
