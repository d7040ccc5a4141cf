import {array, constantFrom, nat, property, record} from 'fast-check';
import {createSpotList} from '../../../services/spots/spotList';
import {assertProperty} from '../../support/properties';
import {SPOT_TIME_MS, createSpotFixture} from '../../support/spotFixtures';

let list;
let onChange;

beforeEach(() => {
  jest.useFakeTimers();
  onChange = jest.fn();
  list = createSpotList({onChange});
});
afterEach(() => jest.useRealTimers());

/** Adds a spot for each of `spotFields` and returns the published list. */
function addSpots(...spotFields) {
  spotFields.forEach(fields => list.addSpot(createSpotFixture(fields)));
  jest.advanceTimersByTime(250);
  return onChange.mock.lastCall[0];
}

function createDistinctFields(spotCount) {
  return Array.from({length: spotCount}, (_, index) => ({
    dxCall: `W${index}ABC`,
    ageMs: spotCount - index,
  }));
}

test('annotates a spot', () => {
  expect(addSpots({comment: 'us-0001  FN54   ME'})).toEqual([
    {
      id: expect.any(String),
      dxCall: 'K1ABC',
      frequencyHz: 14_025_000,
      mode: 'CW',
      spotter: 'W3ABC',
      comment: 'us-0001 FN54 ME',
      receivedAt: SPOT_TIME_MS,
      band: '20m',
      entity: {dxccCode: 291, name: 'United States'},
      grid: 'FN54',
      state: 'ME',
      references: ['US-0001'],
    },
  ]);
});

describe('duplicates', () => {
  test.each([
    [{frequencyKHz: 14_026}, {}, 1],
    [{frequencyKHz: 14_026.1}, {}, 2],
    [{ageMs: 300_000}, {}, 1],
    [{ageMs: 300_001}, {}, 2],
    [{}, {ageMs: 300_001}, 2],
    [{dxCall: 'K1ABD'}, {}, 2],
    [{frequencyKHz: 14_074.2}, {frequencyKHz: 14_076.8}, 1],
  ])('%j then %j gives a row count of %d', (first, second, expectedCount) => {
    expect(addSpots(first, second)).toHaveLength(expectedCount);
  });

  test('a newer spot updates the row, keeps its id and moves it first', () => {
    const [, {id}] = addSpots({ageMs: 2000}, {dxCall: 'G4ABC', ageMs: 1000});
    const [spot] = addSpots({frequencyKHz: 14_025.2, spotter: 'N4ABC'});
    expect(spot).toMatchObject({
      id,
      frequencyHz: 14_025_200,
      spotter: 'N4ABC',
      receivedAt: SPOT_TIME_MS,
    });
  });

  test('an older history row does not change a live spot', () => {
    addSpots({comment: 'UP 2'});
    addSpots({comment: 'UP 5', frequencyKHz: 14_025.5, ageMs: 60_000});
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('an older history row adds a missing reference', () => {
    addSpots({comment: 'tnx'});
    expect(addSpots({comment: 'US-0001', ageMs: 60_000})).toMatchObject([
      {comment: 'tnx', references: ['US-0001']},
    ]);
  });

  test('the history row of an already merged spot adds no row', () => {
    addSpots({ageMs: 480_000}, {ageMs: 240_000}, {ageMs: 0});
    expect(addSpots({ageMs: 480_000})).toHaveLength(1);
  });

  test('a skimmer does not erase what an operator reported', () => {
    const comment = 'UP 2 US-0001 FN54 US-ME';
    expect(
      addSpots(
        {comment, ageMs: 1000},
        {comment: 'CW 9 dB CQ', spotter: 'N4ABC-#'},
      ),
    ).toMatchObject([
      {
        comment,
        spotter: 'W3ABC',
        grid: 'FN54',
        state: 'ME',
        references: ['US-0001'],
        receivedAt: SPOT_TIME_MS,
      },
    ]);
  });

  test.each([
    ['UP 2', 'tnx 73', 'UP 2'],
    ['UP 2', 'UP 5', 'UP 5'],
    ['UP 2', 'now simplex', 'now simplex'],
    ['loud', 'tnx 73', 'tnx 73'],
    ['loud', '', 'loud'],
  ])('the comments %j then %j give %j', (first, second, expectedComment) => {
    const [spot] = addSpots({comment: first}, {comment: second});
    expect(spot.comment).toBe(expectedComment);
  });

  test.each([
    ['RTTY', 'tnx'],
    ['tnx', 'RTTY'],
  ])('the comments %j then %j keep the stated mode', (first, second) => {
    const frequencyKHz = 14_081;
    const [spot] = addSpots(
      {frequencyKHz, comment: first},
      {frequencyKHz, comment: second},
    );
    expect(spot.mode).toBe('RTTY');
  });
});

describe('the limit of 500 spots', () => {
  test('drops the oldest', () => {
    const spots = addSpots(...createDistinctFields(502));
    expect([spots.length, spots.at(-1).dxCall]).toEqual([500, 'W2ABC']);
  });

  test('applies after the merge', () => {
    const spots = addSpots(...createDistinctFields(500), {dxCall: 'W9ABC'});
    expect([spots.length, spots.at(-1).dxCall]).toEqual([500, 'W0ABC']);
  });
});

describe('onChange', () => {
  test('is called 4 times per second at 500 spots per second', () => {
    for (const fields of createDistinctFields(1500)) {
      list.addSpot(createSpotFixture(fields));
      jest.advanceTimersByTime(2);
    }
    expect(onChange).toHaveBeenCalledTimes(12);
  });

  test('receives the same object for an unchanged spot', () => {
    const [spot] = addSpots({});
    expect(addSpots({dxCall: 'G4ABC'})[1]).toBe(spot);
  });

  test('leaves no timer running', () => {
    addSpots({});
    expect(jest.getTimerCount()).toBe(0);
  });

  test('receives spots newest first for any order of arrival', () => {
    const fields = record({
      dxCall: constantFrom('K1ABC', 'G4ABC', 'JA1ABC'),
      ageMs: nat(1_800_000),
    });
    assertProperty(
      property(array(fields), spotFields => {
        list.clearSpots();
        const timesMs = addSpots(...spotFields).map(spot => spot.receivedAt);
        expect(timesMs).toEqual(
          [...timesMs].sort((left, right) => right - left),
        );
      }),
    );
  });
});

test('clearSpots publishes an empty list and cancels the pending update', () => {
  list.addSpot(createSpotFixture());
  list.clearSpots();
  jest.advanceTimersByTime(1000);
  expect(onChange.mock.calls).toEqual([[[]]]);
});
