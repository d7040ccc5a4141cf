import * as z from 'zod';
import {formatHertz} from './formatting';
import {parseHertz} from './frequencyInput';
import {createRangeSchema, validateInput} from './validation';

const stepSchema = createRangeSchema(
  1,
  100_000,
  'Enter a whole number of hertz from 1 Hz to 100 kHz.',
);

export const stepSetSchema = z
  .object({valuesHz: z.array(stepSchema), defaultHz: stepSchema})
  .refine(
    ({valuesHz, defaultHz}) =>
      valuesHz.includes(defaultHz) &&
      new Set(valuesHz).size === valuesHz.length,
    'The steps must differ and include the default step.',
  );

export const DEFAULT_STEP_SET = {
  valuesHz: [10, 100, 500, 1000, 5000, 10_000],
  defaultHz: 1000,
};

/** Returns `{value}` with the typed step added to `stepSet`, or `{error}`. */
export function addStep(stepSet, text) {
  const {value: stepHz, error} = validateInput(stepSchema, parseHertz(text));
  if (error) {
    return {error};
  }
  if (stepSet.valuesHz.includes(stepHz)) {
    return {error: `${formatHertz(stepHz)} is already in the list.`};
  }
  const valuesHz = [...stepSet.valuesHz, stepHz].sort(
    (left, right) => left - right,
  );
  return {value: {...stepSet, valuesHz}};
}

/** Returns `{value}` with `stepHz` removed from `stepSet`, or `{error}`. */
export function removeStep(stepSet, stepHz) {
  if (stepSet.valuesHz.length === 1) {
    return {error: 'The list needs at least one step.'};
  }
  if (stepHz === stepSet.defaultHz) {
    return {
      error: 'This is the default step. Make another step the default first.',
    };
  }
  const valuesHz = stepSet.valuesHz.filter(valueHz => valueHz !== stepHz);
  return {value: {...stepSet, valuesHz}};
}
