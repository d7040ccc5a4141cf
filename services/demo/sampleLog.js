import {addQso, createAwardIndex} from '../../utils/awards/awardIndex';
import {US_STATE_NAMES} from '../../utils/states';

function splitWords(text) {
  return text.trim().split(/\s+/);
}

const BANDS = splitWords('20m 15m 40m 10m 17m 30m 12m 80m');
const MODES = ['FT8', 'CW', 'SSB'];

// Worked on every band in every mode.
const COMMON_PREFIXES = splitWords('K1 VE3 DL1 G4 F5 I2 EA3 SP5 PY2 VK6');
// Worked on one to five bands.
const OCCASIONAL_PREFIXES = splitWords(`
  4L1 4X1 5B4 5H3 5R8 5Z4 6W1 6Y5 7X2 8P6 9A1 9G5 9H1 9J2 9K2 9M2 9V1 9Y4 A41
  A61 A71 A92 BV2 BY1 C31 C6A CE3 CN8 CO2 CP6 CT1 CT3 CU2 CX2 D44 DU1 E73 EA6
  EA8 EA9 EI5 ER1 ES1 EW1 FG5 FK8 FM5 FR4 FY5 GD4 GI4 GJ4 GM4 GU4 GW4 HA5 HB0
  HB9 HC2 HI8 HK3 HL1 HP1 HR1 HS0 HZ1 IS0 J69 JT1 KH2 KP2 KP4 LA1 LU1 LX1 LY2
  LZ1 OA4 OD5 OE1 OH0 OH2 OK1 OM3 ON4 OX3 OY1 OZ1 P43 PA3 PJ2 PJ4 PZ5 S51 SM5
  SV1 SV5 SV9 TA2 TF3 TG9 TI2 TK5 UA3 UA9 UN7 UR5 V31 V51 VP9 VR2 VU2 XE1 YB1
  YL2 YO3 YS1 YU1 YV5 Z31 ZA1 ZB2 ZF1 ZL1 ZP5 ZS6`);
// The demo spots of these entities are on other bands.
const SINGLE_BAND_PREFIXES = ['JA1', 'ZL7'];
const NEEDED_STATES = ['ND', 'RI', 'WY'];
const STATE_PREFIXES = {AK: 'KL7', HI: 'KH6'};
const GRID_FIELDS = splitWords('FN FM EN EM DN DM');
const GRID_SQUARES = splitWords('03 05 12 14 16 20 21 31 42 43');
const PARK_COUNT = 30;

function listDxQsos() {
  const listQsos = (prefix, bands, modes) =>
    bands.flatMap(BAND =>
      modes.map(MODE => ({CALL: `${prefix}ABC`, BAND, MODE})),
    );
  return [
    ...COMMON_PREFIXES.flatMap(prefix => listQsos(prefix, BANDS, MODES)),
    ...SINGLE_BAND_PREFIXES.flatMap(prefix => listQsos(prefix, ['20m'], MODES)),
    ...OCCASIONAL_PREFIXES.flatMap((prefix, index) =>
      listQsos(prefix, BANDS.slice(0, 1 + (index % 5)), [
        MODES[index % MODES.length],
      ]),
    ),
  ];
}

function listDomesticQsos() {
  const stateQsos = Object.keys(US_STATE_NAMES)
    .filter(state => !NEEDED_STATES.includes(state))
    .map(STATE => ({CALL: `${STATE_PREFIXES[STATE] ?? 'W1'}ABC`, STATE}));
  const gridQsos = GRID_FIELDS.flatMap(field =>
    GRID_SQUARES.map(square => ({GRIDSQUARE: field + square})),
  );
  const parkQsos = Array.from({length: PARK_COUNT}, (_, index) => ({
    POTA_REF: `US-${index * 2 + 1}`,
  }));
  return [...stateQsos, ...gridQsos, ...parkQsos].map((fields, index) => ({
    CALL: 'W1ABC',
    BAND: BANDS[index % 4],
    MODE: MODES[index % MODES.length],
    ...fields,
  }));
}

/** Returns the index of a fictitious award chaser's log. */
export function buildSampleAwardIndex() {
  const awardIndex = createAwardIndex();
  [...listDxQsos(), ...listDomesticQsos()].forEach((qso, index) => {
    const isConfirmed = index % 11 < 7;
    addQso(awardIndex, {...qso, LOTW_QSL_RCVD: isConfirmed ? 'Y' : 'N'});
  });
  return awardIndex;
}
