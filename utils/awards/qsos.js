import {AMATEUR_BANDS, findBand} from '../bands';
import {findEntity} from '../entities';
import {getModeGroup} from '../modes';

/** The ADIF fields that awards use. A `qso` is an object with these keys. */
export const QSO_FIELD_NAMES = [
  'CALL',
  'DXCC',
  'BAND',
  'FREQ',
  'MODE',
  'PROP_MODE',
  'STATE',
  'GRIDSQUARE',
  'VUCC_GRIDS',
  'POTA_REF',
  'SOTA_REF',
  'IOTA',
  'WWFF_REF',
  'SIG',
  'SIG_INFO',
  'QSL_RCVD',
  'LOTW_QSL_RCVD',
];

export const BAND_NAMES = AMATEUR_BANDS.map(band => band.name);

const MAX_DXCC_CODE = 999;
const BAND_NAMES_BY_SPELLING = new Map(
  AMATEUR_BANDS.flatMap(({name, label}) => [
    [name.toUpperCase(), name],
    [label.toUpperCase(), name],
  ]),
);

function normalizeText(text) {
  return text ? text.trim().toUpperCase() : '';
}

function isQslReceived(text) {
  const status = normalizeText(text);
  return status === 'Y' || status === 'V';
}

/** Returns the ADIF band name for `text` such as `20M` or `20 m`, or null. */
export function parseBandName(text) {
  return BAND_NAMES_BY_SPELLING.get(normalizeText(text)) ?? null;
}

/** Returns the entry of MODE_GROUPS for a group or mode name; null if empty. */
export function parseModeGroup(text) {
  const mode = normalizeText(text);
  if (mode === '') {
    return null;
  }
  return mode === 'PHONE' ? 'Phone' : getModeGroup(mode);
}

/** Returns the entity number in DXCC, else that of CALL. 0 means no entity. */
export function getQsoDxccCode(qso) {
  const dxccCode = parseInt(qso.DXCC, 10);
  if (dxccCode >= 0 && dxccCode <= MAX_DXCC_CODE) {
    return dxccCode;
  }
  return (qso.CALL && findEntity(qso.CALL)?.dxccCode) || 0;
}

// ADIF specifies MHz with a decimal point, but some loggers write kHz or a
// decimal comma. Where both units fit (3500, 10100 to 10150), HF is assumed.
function findBandNameForFrequency(frequency) {
  const value = Number(String(frequency).replace(',', '.'));
  const band =
    findBand(Math.round(value * 1e3)) ?? findBand(Math.round(value * 1e6));
  return band?.name ?? null;
}

/** Returns the band name in BAND, else that of FREQ, else null. */
export function getQsoBand(qso) {
  return parseBandName(qso.BAND) ?? findBandNameForFrequency(qso.FREQ);
}

export function isSatelliteQso(qso) {
  return normalizeText(qso.PROP_MODE) === 'SAT';
}

/** Only a paper card or LoTW confirms a QSO; eQSL does not count for DXCC. */
export function isConfirmedQso(qso) {
  return isQslReceived(qso.LOTW_QSL_RCVD) || isQslReceived(qso.QSL_RCVD);
}
