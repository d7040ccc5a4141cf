import * as fc from 'fast-check';
import {computeDryRun, EXAMPLE_SLICE} from '../../../services/macros/dryRun';
import {RADIO_BANDS} from '../../../utils/bands';
import {RADIO_MODES} from '../../../utils/modes';
import {connectQueueFixture} from '../../support/macroQueueFixture';
import {buildSteps} from '../../support/macroSteps';
import {assertProperty} from '../../support/properties';
import {advanceTime} from '../../support/radioFixtures';

const SETTABLE_FIELDS = [
  'frequencyHz',
  'mode',
  'filterLo',
  'filterHi',
  'ritHz',
  'ritOn',
  'afGain',
];
const VALUE_ARBITRARIES = {
  frequency: fc.oneof(
    fc.integer({min: 30_000, max: 54_000_000}),
    ...RADIO_BANDS.map(band => fc.integer({min: band.lowHz, max: band.highHz})),
  ),
  mode: fc.constantFrom(...RADIO_MODES),
  filter: fc.integer({min: 50, max: 16_000}),
  rit: fc.oneof(fc.constant(0), fc.integer({min: -99_999, max: 99_999})),
  afGain: fc.nat(100),
  wait: fc.nat(300),
};
const stepArbitrary = fc.oneof(
  ...Object.entries(VALUE_ARBITRARIES).map(([kind, value]) =>
    fc.tuple(fc.constant(kind), value),
  ),
);

function predictSteps(stepEntries, sliceFields) {
  return computeDryRun(buildSteps(stepEntries), {
    ...EXAMPLE_SLICE,
    ...sliceFields,
  });
}

test.each([
  ['frequency', 14_025_000, ['slice tune 0 14.025000']],
  [
    'frequency',
    7_074_000,
    [
      'display pan set 0x40000000 band=40',
      'slice set 0 mode=USB',
      'slice tune 0 7.074000',
    ],
  ],
  ['mode', 'DIGU', ['slice set 0 mode=DIGU']],
  ['filter', 2400, ['filt 0 100 2500']],
  ['rit', -50, ['slice set 0 rit_freq=-50', 'slice set 0 rit_on=1']],
  ['rit', 0, ['slice set 0 rit_freq=0', 'slice set 0 rit_on=0']],
  ['afGain', 35, ['slice set 0 audio_level=35']],
  ['wait', 500, []],
  ['raw', 'atu start', ['atu start']],
  ['raw', 'slice set 0 nr=1', ['slice set 0 nr=1', 'sub slice all']],
])('lists the commands of the step %s %s', (kind, value, expectedCommands) => {
  expect(predictSteps([[kind, value]])[0].commands).toEqual(expectedCommands);
});

test('does not predict the filter that the radio picks for a new mode', () => {
  const [{slice}] = predictSteps([['mode', 'CW']], {
    filterLo: 100,
    filterHi: 2800,
  });
  expect(slice).toMatchObject({filterLo: undefined, filterHi: undefined});
});

test('marks a raw step and every step after it as unpredictable', () => {
  expect(
    predictSteps([
      ['wait', 1],
      ['raw', 'atu start'],
      ['wait', 1],
      ['wait', 1],
    ]),
  ).toMatchObject([
    {isRaw: false, isAfterRaw: false},
    {isRaw: true},
    {isAfterRaw: true},
    {isAfterRaw: true},
  ]);
});

test.each([
  [
    ['filter', 3000],
    {mode: 'FM'},
    'The filter cannot be changed in this mode.',
  ],
  [
    ['frequency', 14_025_000],
    {isLocked: true},
    'The slice is locked. Unlock it to tune.',
  ],
])(
  'predicts that %j fails on a slice with %j',
  (step, sliceFields, errorMessage) => {
    expect(predictSteps([step], sliceFields)).toMatchObject([{errorMessage}]);
  },
);

test('lists a raw command that follows a step predicted to fail', () => {
  const predictions = predictSteps(
    [
      ['filter', 3000],
      ['raw', 'xmit 1'],
    ],
    {mode: 'FM'},
  );
  expect(predictions[1].commands).toEqual(['xmit 1']);
});

test('predicts no failure after a raw step', () => {
  const predictions = predictSteps(
    [
      ['raw', 'slice unlock 0'],
      ['frequency', 14_025_000],
    ],
    {isLocked: true},
  );
  expect(predictions[1]).toMatchObject({
    commands: ['slice tune 0 14.025000'],
    errorMessage: undefined,
  });
});

describe('a run of random steps without raw commands', () => {
  beforeEach(() => jest.useFakeTimers());

  // `checkRun` receives the predictions up to the first predicted failure.
  function assertEveryRun(checkRun) {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: 1,
      maxLength: 10,
    });
    const echoArbitrary = fc.constantFrom(null, 0);
    return assertProperty(
      fc.asyncProperty(
        stepsArbitrary,
        echoArbitrary,
        async (stepEntries, echoDelayMs) => {
          const fixture = await connectQueueFixture({echoDelayMs});
          const predictions = predictSteps(stepEntries, fixture.getSlice());
          const failureIndex = predictions.findIndex(step => step.errorMessage);
          await fixture.runSteps(stepEntries);
          await advanceTime(5000);
          checkRun(
            fixture,
            failureIndex < 0
              ? predictions
              : predictions.slice(0, failureIndex + 1),
          );
          fixture.session.close();
        },
      ),
      100,
    );
  }

  test('sends the commands of the dry run', () =>
    assertEveryRun(({radio}, predictions) => {
      expect(radio.receivedCommands).toEqual(
        predictions.flatMap(({commands}) => commands),
      );
    }));

  test('ends with the values and the result of the dry run', () =>
    assertEveryRun(({radio, getSlice, listStates}, predictions) => {
      const {slice, errorMessage} = predictions.at(-1);
      const expectedFields = Object.fromEntries(
        SETTABLE_FIELDS.filter(field => slice[field] !== undefined).map(
          field => [field, slice[field]],
        ),
      );
      expect(
        radio.state.slices.find(({letter}) => letter === 'A'),
      ).toMatchObject(expectedFields);
      expect(getSlice()).toMatchObject(expectedFields);
      expect(listStates()).toEqual([errorMessage ? 'Failed' : 'Done']);
    }));
});
