import {getSpotTuning} from '../../../utils/spots/spotTuning';
import {createSpotFixture} from '../../support/spotFixtures';

test.each([
  [14_025, 'CW', 14_025_000, 'CW'],
  [7160, 'SSB', 7_160_000, 'LSB'],
  [28_462, 'SSB', 28_462_000, 'USB'],
  [5357, 'SSB', 5_357_000, 'USB'],
  [7074, 'FT8', 7_074_000, 'DIGU'],
  [21_075.4, 'FT8', 21_074_000, 'DIGU'],
  [3575.8, 'FT4', 3_575_000, 'DIGU'],
  [14_090, 'FT8 F/H', 14_090_000, 'DIGU'],
  [14_071, 'PSK31', 14_071_000, 'DIGU'],
  [14_081, 'RTTY', 14_081_000, 'RTTY'],
  [30, '', 30_000, undefined],
  [54_000, '', 54_000_000, 'FM'],
])(
  'tunes %d kHz %j to %d Hz %s',
  (frequencyKHz, comment, frequencyHz, mode) => {
    expect(getSpotTuning(createSpotFixture({frequencyKHz, comment}))).toEqual({
      frequencyHz,
      mode,
    });
  },
);

test.each([29.9, 54_000.1, 144_200])('returns null at %d kHz', frequencyKHz => {
  expect(getSpotTuning(createSpotFixture({frequencyKHz}))).toBeNull();
});
