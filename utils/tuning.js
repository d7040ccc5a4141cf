export const MIN_FREQUENCY_HZ = 30_000;
export const MAX_FREQUENCY_HZ = 54_000_000;
export const MAX_OFFSET_HZ = 99_999;

export function isTunableFrequency(frequencyHz) {
  return frequencyHz >= MIN_FREQUENCY_HZ && frequencyHz <= MAX_FREQUENCY_HZ;
}

/** Returns the frequency after `detentCount` steps, or null when out of range. */
export function computeTunedFrequencyHz({frequencyHz, detentCount, stepHz}) {
  const tunedHz = Math.round(frequencyHz / stepHz + detentCount) * stepHz;
  return isTunableFrequency(tunedHz) ? tunedHz : null;
}
