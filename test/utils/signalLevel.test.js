import {describeSignalLevel} from '../../utils/signalLevel';

test.each([
  [-250, 'S0', 0],
  [-109, 'S3', 0.2],
  [-73, 'S9', 0.6],
  [-71.5, 'S9', 0.61],
  [-43, 'S9+30', 0.8],
  [20, 'S9+60', 1],
])('%d dBm is %s at %d of the scale', (levelDbm, label, fraction) => {
  expect(describeSignalLevel(levelDbm)).toEqual({
    label,
    fraction: expect.closeTo(fraction),
  });
});
