/** The radio modes that the Deck and macros can set. */
export const RADIO_MODES = [
  'LSB',
  'USB',
  'CW',
  'AM',
  'FM',
  'DIGU',
  'DIGL',
  'RTTY',
];

export const MODE_GROUPS = ['CW', 'Phone', 'Digital'];

const PHONE_MODES = new Set(['SSB', 'LSB', 'USB', 'AM', 'FM', 'DIGITALVOICE']);

/** Maps an upper-case spot or ADIF `mode` to one of MODE_GROUPS. */
export function getModeGroup(mode) {
  if (mode === 'CW') {
    return 'CW';
  }
  return PHONE_MODES.has(mode) ? 'Phone' : 'Digital';
}
