import {
  constantFrom,
  integer,
  nat,
  property,
  record,
  string,
  stringMatching,
} from 'fast-check';
import {
  formatHistoryRow,
  formatLiveSpot,
} from '../../../services/demo/cluster/clusterFormat';
import {parseSpotLine} from '../../../utils/spots/spotLine';
import {assertProperty} from '../../support/properties';
import {SPOT_TIME_MS, buildSpotLine} from '../../support/spotFixtures';

const callsigns = stringMatching(
  /^([A-Z]{2}[0-9]\/)?[A-Z]{1,2}[0-9][A-Z]{1,3}$/,
);
const spotFields = record({
  dxCall: callsigns,
  spotter: callsigns,
  frequencyKHz: integer({min: 1357, max: 103_681_000}).map(
    tenths => tenths / 10,
  ),
  comment: string({maxLength: 30}),
});

describe('a live spot', () => {
  test('has every field and ages from receipt', () => {
    expect(
      parseSpotLine('DX de W3LK: 14025.0 K1ABC CW 1101Z', SPOT_TIME_MS),
    ).toEqual({
      dxCall: 'K1ABC',
      frequencyHz: 14_025_000,
      mode: 'CW',
      spotter: 'W3LK',
      comment: 'CW',
      receivedAt: SPOT_TIME_MS,
    });
  });

  test.each([
    ['DX de EA8/DL1ABC:21025.0  K1ABC   1200Z', {spotter: 'EA8/DL1ABC'}],
    ['DX de W3ABC-1-#: 7025.0 K1ABC CW 1200Z', {spotter: 'W3ABC-1-#'}],
    ['DX de W3ABC: 7025.0 VP2E/G4ABC/P 1200Z', {dxCall: 'VP2E/G4ABC/P'}],
    ['dx de w3abc: 7025.0 k1abc 1200z', {dxCall: 'K1ABC', spotter: 'W3ABC'}],
    ['DX de W3ABC: 14083.27 K1ABC 1200Z', {frequencyHz: 14_083_270}],
    ['DX de W3ABC: 10368100.0 K1ABC 1200Z', {frequencyHz: 10_368_100_000}],
    ['DX de W3ABC: 7025.0 K1ABC   1200Z FM19\x07\x07\r\n', {comment: ''}],
    ['DX de W3ABC: 7025.0 K1ABC QRT 1300Z 1200Z', {comment: 'QRT 1300Z'}],
  ])('parses %j', (line, expectedFields) => {
    expect(parseSpotLine(line, SPOT_TIME_MS)).toMatchObject(expectedFields);
  });

  test('is rejected when it is cut off at any index', () => {
    const line = buildSpotLine({comment: 'CW 12 dB 25 WPM CQ'});
    const results = Array.from(line, (_, index) =>
      parseSpotLine(line.slice(0, index), SPOT_TIME_MS),
    );
    expect(new Set(results)).toEqual(new Set([null]));
  });
});

describe('a history row', () => {
  test.each([
    ['31-Dec-2026 2359Z <W3ABC>', {receivedAt: Date.UTC(2026, 11, 31, 23, 59)}],
    ['7-Jan-2027 1203Z <W3ABC>', {receivedAt: SPOT_TIME_MS}],
    [
      '7-Jan-2027 1150Z FM19<ES>FN42<W3ABC>',
      {comment: 'FM19<ES>FN42', spotter: 'W3ABC'},
    ],
    ['7-Jan-2027 1150Z good sig', {comment: 'good sig', spotter: ''}],
  ])('parses the ending %j', (ending, expectedFields) => {
    expect(
      parseSpotLine(` 50125.0 K1ABC ${ending}`, SPOT_TIME_MS),
    ).toMatchObject(expectedFields);
  });

  test.each(['7-Foo-2027 1150Z', '32-Jan-2027 1150Z', '7-Jan-2027 2561Z'])(
    'is rejected with the timestamp %s',
    timestamp => {
      expect(
        parseSpotLine(`7025.0 K1ABC ${timestamp} <W3ABC>`, SPOT_TIME_MS),
      ).toBeNull();
    },
  );
});

test.each([
  '',
  'WWV de W3ABC <18>:   SFI=150, A=5, K=1, No Storms -> No Storms',
  'To ALL de W3ABC: DX de W3ABC: 7025.0 K1ABC 1200Z',
  'N0CALL de W3ABC: 7025.0 K1ABC 1200Z',
  'N0CALL de N0NOD-2  7-Jan-2027 1200Z dxspider >',
])('returns null for %j', line => {
  expect(parseSpotLine(line, SPOT_TIME_MS)).toBeNull();
});

test('recovers the fields of any formatted live spot or history row', () => {
  const formatters = constantFrom(formatLiveSpot, formatHistoryRow);
  assertProperty(
    property(spotFields, formatters, (fields, formatLine) => {
      expect(
        parseSpotLine(formatLine(fields, SPOT_TIME_MS), SPOT_TIME_MS),
      ).toMatchObject({
        dxCall: fields.dxCall,
        spotter: fields.spotter,
        frequencyHz: Math.round(fields.frequencyKHz * 1000),
        comment: fields.comment.trim(),
        receivedAt: SPOT_TIME_MS,
      });
    }),
  );
});

test('returns null or an integer frequencyHz for a corrupted line', () => {
  const line = buildSpotLine();
  assertProperty(
    property(nat(line.length), string({unit: 'binary'}), (index, text) => {
      const spot = parseSpotLine(
        line.slice(0, index) + text + line.slice(index),
        SPOT_TIME_MS,
      );
      expect(spot === null || Number.isInteger(spot.frequencyHz)).toBe(true);
    }),
  );
});
