import {
  formatBandList,
  formatCount,
  formatFilterWidth,
  formatGain,
  formatHertz,
  formatKilohertz,
  formatMegahertz,
  formatModeList,
  formatOffset,
  joinDetails,
} from '../../utils/formatting';

test.each([
  [formatMegahertz, [30_001], '0.030001'],
  [formatKilohertz, [14_025_000], '14025.0'],
  [formatHertz, [999], '999 Hz'],
  [formatHertz, [2500], '2.5 kHz'],
  [formatOffset, [0], '0 Hz'],
  [formatOffset, [120], '+120 Hz'],
  [formatOffset, [-2000], '−2 kHz'],
  [formatGain, [-8], '−8 dB'],
  [formatFilterWidth, [400], '400'],
  [formatFilterWidth, [2700], '2.7k'],
  [formatCount, [1, 'step'], '1 step'],
  [formatCount, [12_000, 'QSO'], '12,000 QSOs'],
  [formatBandList, [[]], 'All bands'],
  [formatBandList, [['20m', '70cm']], '20 m, 70 cm'],
  [formatBandList, [['40m', '20m', '10m']], '3 bands'],
  [formatModeList, [[]], 'All modes'],
  [joinDetails, ['CW', '', null, '20 m'], 'CW · 20 m'],
])('%p of %j is "%s"', (formatValue, values, expectedText) => {
  expect(formatValue(...values)).toBe(expectedText);
});
