import {
  addQso,
  copyAwardIndex,
  listSlots,
} from '../../../utils/awards/awardIndex';
import {BAND_NAMES} from '../../../utils/awards/qsos';
import {buildIndex, createQso} from '../../support/awardFixtures';

function listKeys(program, qso) {
  return [...buildIndex([qso]).tables[program].keys()];
}

function getSlot(qso) {
  return listSlots(buildIndex([qso]).tables.DXCC.get('230'))[0];
}

test.each([
  ['DXCC', {DXCC: '339'}, ['339']],
  ['DXCC', {DXCC: ' 001'}, ['1']],
  ['DXCC', {CALL: 'ja1abc'}, ['339']],
  ['DXCC', {CALL: 'JA1ABC', DXCC: null}, ['339']],
  ['DXCC', {DXCC: '0'}, []],
  ['DXCC', {CALL: 'W1ABC/MM'}, []],
  ['WAS', {CALL: 'K1ABC', STATE: 'ri'}, ['RI']],
  ['WAS', {CALL: 'W3ABC', STATE: 'DC'}, ['MD']],
  ['WAS', {CALL: 'VK6ABC', STATE: 'WA'}, []],
  ['Grid', {GRIDSQUARE: 'jo62qm12'}, ['JO62']],
  ['Grid', {VUCC_GRIDS: 'EN50, en51'}, ['EN50', 'EN51']],
  ['Grid', {GRIDSQUARE: 'ZZ99'}, []],
  ['Custom', {POTA_REF: 'us-0010@US-ME, US-0011'}, ['US-0010', 'US-0011']],
  ['Custom', {SIG: 'pota', SIG_INFO: 'US-0012'}, ['US-0012']],
  ['Custom', {SIG: 'WCA', SIG_INFO: 'DL-00012'}, []],
  [
    'Custom',
    {SOTA_REF: 'W1/HA-001', IOTA: 'na46', WWFF_REF: 'KFF-0002'},
    ['W1/HA-001', 'NA-046', 'KFF-0002'],
  ],
  ['Custom', {MY_POTA_REF: 'US-0013'}, []],
])('%s: %j gives the keys %j', (program, qso, expectedKeys) => {
  expect(listKeys(program, qso)).toEqual(expectedKeys);
});

test.each([
  [{BAND: '40M'}, {band: '40m'}],
  [{BAND: '70 cm'}, {band: '70cm'}],
  [{BAND: '', FREQ: '7.025'}, {band: '40m'}],
  [{BAND: '', FREQ: '7,025'}, {band: '40m'}],
  [{BAND: '', FREQ: '10118'}, {band: '30m'}],
  [{BAND: null, FREQ: 144.2}, {band: '2m'}],
  [{BAND: ''}, {band: null}],
  [{MODE: 'usb'}, {modeGroup: 'Phone'}],
  [{MODE: 'MFSK'}, {modeGroup: 'Digital'}],
  [{MODE: ''}, {modeGroup: null}],
  [{QSL_RCVD: 'V'}, {isConfirmed: true}],
  [{LOTW_QSL_RCVD: 'y'}, {isConfirmed: true}],
  [{QSL_RCVD: 'R'}, {isConfirmed: false}],
  [{EQSL_QSL_RCVD: 'Y'}, {isConfirmed: false}],
])('%j is recorded with %j', (qso, expectedSlot) => {
  expect(getSlot(qso)).toMatchObject(expectedSlot);
});

test('keeps every band distinct', () => {
  expect(BAND_NAMES.map(BAND => getSlot({BAND}).band)).toEqual(BAND_NAMES);
});

test('skips a record that has no callsign and no key', () => {
  expect(buildIndex([{CALL: ''}, {CALL: 'W1ABC/MM'}])).toMatchObject({
    qsoCount: 1,
    skippedCount: 1,
  });
});

test('adding to a copy leaves the original unchanged', () => {
  const awardIndex = buildIndex([{}]);
  addQso(
    copyAwardIndex(awardIndex),
    createQso({BAND: '40m', GRIDSQUARE: 'JO62'}),
  );
  expect(awardIndex).toEqual(buildIndex([{}]));
});
