import {addStep, DEFAULT_STEP_SET, removeStep} from '../../utils/tuningSteps';

const STEP_SET = {valuesHz: [10, 5000], defaultHz: 10};

test('the default steps are 10, 100 and 500 Hz and 1, 5 and 10 kHz', () => {
  expect(DEFAULT_STEP_SET.valuesHz).toEqual([10, 100, 500, 1000, 5000, 10_000]);
});

test.each([
  ['1', [1, 10, 5000]],
  [' 2,5 KHZ ', [10, 2500, 5000]],
  ['2,500', [10, 2500, 5000]],
  ['100k', [10, 5000, 100_000]],
])('addStep inserts %j in ascending order', (text, valuesHz) => {
  expect(addStep(STEP_SET, text)).toEqual({value: {valuesHz, defaultHz: 10}});
});

test.each(['', '0', '-10', '0.5', '100001', 'ten'])(
  'addStep refuses %j',
  text => {
    expect(addStep(STEP_SET, text)).toEqual({
      error: 'Enter a whole number of hertz from 1 Hz to 100 kHz.',
    });
  },
);

test('addStep refuses a duplicate in another unit', () => {
  expect(addStep(STEP_SET, '5k')).toEqual({
    error: '5 kHz is already in the list.',
  });
});

test('removeStep removes a step', () => {
  expect(removeStep(STEP_SET, 5000)).toEqual({
    value: {valuesHz: [10], defaultHz: 10},
  });
});

test('removeStep refuses the default step', () => {
  expect(removeStep(STEP_SET, 10).error).toContain('the default step');
});

test('removeStep refuses the last step', () => {
  expect(removeStep({valuesHz: [10], defaultHz: 10}, 10).error).toContain(
    'at least one step',
  );
});
