import {findBand} from '../bands';

const DIAL_FREQUENCIES_KHZ = {
  FT8: [
    1840, 3573, 5357, 7074, 10_136, 14_074, 18_100, 21_074, 24_915, 28_074,
    50_313, 50_323, 144_174,
  ],
  FT4: [3575, 7047.5, 10_140, 14_080, 18_104, 21_140, 24_919, 28_180, 50_318],
};
const MAX_AUDIO_OFFSET_HZ = 3000;

const DIGITAL_CHANNELS = Object.entries(DIAL_FREQUENCIES_KHZ).flatMap(
  ([mode, frequenciesKHz]) =>
    frequenciesKHz.map(dialKHz => ({mode, dialHz: dialKHz * 1000})),
);

// Each entry is [first kHz, mode] and extends to the next one. The boundaries
// are a compromise between the IARU regions, not a regulation.
// prettier-ignore
const SEGMENTS_BY_BAND = {
  '160m': [[1800, 'CW'], [1840, 'DATA'], [1843, 'SSB']],
  '80m': [[3500, 'CW'], [3570, 'DATA'], [3600, 'SSB']],
  '60m': [[5250, 'SSB'], [5351.5, 'CW'], [5354, 'SSB']],
  '40m': [[7000, 'CW'], [7040, 'DATA'], [7060, 'SSB']],
  '30m': [[10_100, 'CW'], [10_130, 'DATA']],
  '20m': [[14_000, 'CW'], [14_070, 'DATA'], [14_099, 'CW'], [14_101, 'SSB']],
  '17m': [[18_068, 'CW'], [18_095, 'DATA'], [18_109, 'CW'], [18_111, 'SSB']],
  '15m': [[21_000, 'CW'], [21_070, 'DATA'], [21_149, 'CW'], [21_151, 'SSB']],
  '12m': [[24_890, 'CW'], [24_915, 'DATA'], [24_929, 'CW'], [24_931, 'SSB']],
  '10m': [[28_000, 'CW'], [28_070, 'DATA'], [28_190, 'CW'], [28_300, 'SSB'], [29_520, 'FM']],
  '6m': [[50_000, 'CW'], [50_100, 'SSB'], [51_000, 'FM']],
};
const LSB_BANDS = ['160m', '80m', '40m'];

function listDigitalChannels(frequencyHz) {
  return DIGITAL_CHANNELS.filter(
    ({dialHz}) =>
      frequencyHz >= dialHz && frequencyHz <= dialHz + MAX_AUDIO_OFFSET_HZ,
  );
}

/** Returns `frequencyHz` without the audio offset of an FT8 or FT4 signal. */
export function getDialFrequencyHz({frequencyHz, mode}) {
  if (!DIAL_FREQUENCIES_KHZ[mode]) {
    return frequencyHz;
  }
  const channels = listDigitalChannels(frequencyHz);
  return channels.find(channel => channel.mode === mode)?.dialHz ?? frequencyHz;
}

/** Returns 'FT8' or 'FT4' on a standard channel of that mode, or undefined. */
export function findChannelMode(frequencyHz) {
  // On 80 m, the FT4 dial frequency lies inside the FT8 channel.
  const channels = listDigitalChannels(frequencyHz);
  const channel =
    channels.find(({dialHz}) => dialHz === frequencyHz) ?? channels[0];
  return channel?.mode;
}

/** Returns 'CW', 'DATA', 'SSB' or 'FM', or undefined outside 160 m to 6 m. */
export function findSegmentMode(frequencyHz) {
  const segments = SEGMENTS_BY_BAND[findBand(frequencyHz)?.name] ?? [];
  return segments.findLast(segment => frequencyHz >= segment[0] * 1000)?.[1];
}

/** Returns the sideband that is conventional at `frequencyHz`. */
export function getSideband(frequencyHz) {
  return LSB_BANDS.includes(findBand(frequencyHz)?.name) ? 'LSB' : 'USB';
}
