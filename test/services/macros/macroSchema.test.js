import {createSimulatedSlice} from '../../../services/demo/radio/simulatedState';
import {
  buildStepsFromSlice,
  macroSchema,
} from '../../../services/macros/macroSchema';
import {computeEffectiveSafety} from '../../../services/macros/safety';
import {STEP_KINDS} from '../../../services/macros/stepKinds';
import {createRadioModel} from '../../../services/radio/state/radioModel';
import {createStationChoice} from '../../../services/radio/state/stationChoice';
import {validateInput} from '../../../utils/validation';
import {buildMacro, buildSteps} from '../../support/macroSteps';

const MODE_STEP = ['mode', 'CW'];
const RAW_STEP = ['raw', 'atu start'];

test.each([
  ['Safe', MODE_STEP, 'Safe'],
  ['Caution', MODE_STEP, 'Caution'],
  ['Guarded', MODE_STEP, 'Guarded'],
  ['Safe', RAW_STEP, 'Guarded'],
  ['Caution', RAW_STEP, 'Guarded'],
  ['harmless', RAW_STEP, 'Guarded'],
  [undefined, MODE_STEP, 'Safe'],
])(
  'parses the class %s with the step %j as %s',
  (safety, step, expectedSafety) => {
    expect(macroSchema.parse(buildMacro([step], {safety})).safety).toBe(
      expectedSafety,
    );
  },
);

test('a mode step is Caution until the radio reports its transmit state', () => {
  const {mayBeTransmitting} = createRadioModel(createStationChoice()).getView();
  expect(
    computeEffectiveSafety(buildMacro([MODE_STEP]), mayBeTransmitting),
  ).toBe('Caution');
});

test.each([
  [0, 'Add at least one step.'],
  [100, undefined],
  [101, 'A macro can have at most 100 steps.'],
])(
  'validates a macro of %i steps with the error %s',
  (stepCount, expectedError) => {
    const macro = buildMacro(Array(stepCount).fill(MODE_STEP));
    expect(validateInput(macroSchema, macro).error).toBe(expectedError);
  },
);

describe('typed step values', () => {
  function parseStepText(kind, text) {
    const {valueSchema, input} = STEP_KINDS[kind];
    return validateInput(valueSchema, input.parseText(text));
  }

  test.each([
    ['frequency', ' 14,074 ', 14_074_000],
    ['filter', '2,4 kHz', 2400],
    ['rit', '−50 Hz', -50],
    ['wait', '0', 0],
    ['wait', '60,000 MS', 60_000],
    ['wait', '1 500', 1500],
    ['raw', ' cwx\tsend  “CQ”\r\n', 'cwx send "CQ"'],
  ])('reads the %s %j as %j', (kind, text, value) => {
    expect(parseStepText(kind, text)).toEqual({value});
  });

  test.each([
    ['frequency', '144.3 MHz', '0.03 to 54 MHz'],
    ['filter', '49', '50 to 16,000 Hz'],
    ['rit', '100000', 'up to 99,999 Hz'],
    ['wait', '60001', '0 to 60,000 milliseconds'],
    ['wait', '1.5', '0 to 60,000 milliseconds'],
    ['wait', '', '0 to 60,000 milliseconds'],
    ['raw', 'Client  disconnect', 'is not allowed'],
  ])('refuses the %s %j', (kind, text, expectedText) => {
    expect(parseStepText(kind, text).error).toContain(expectedText);
  });
});

describe('buildStepsFromSlice', () => {
  test('returns a step for each setting', () => {
    const slice = createSimulatedSlice({ritOn: true, ritHz: 120});
    expect(buildStepsFromSlice(slice)).toEqual(
      buildSteps([
        ['mode', 'USB'],
        ['frequency', 14_074_000],
        ['filter', 2700],
        ['rit', 120],
        ['afGain', 50],
      ]),
    );
  });

  test('omits the settings that no step can hold', () => {
    const slice = createSimulatedSlice({mode: 'NFM', frequencyHz: 146_520_000});
    expect(buildStepsFromSlice(slice).map(({kind}) => kind)).toEqual([
      'rit',
      'afGain',
    ]);
  });
});
