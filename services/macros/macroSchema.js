import * as z from 'zod';
import {
  findFilterPresetHz,
  getFilterWidthHz,
  getFilterWidthsHz,
} from '../../utils/filters';
import {nameSchema} from '../../utils/validation';
import {computeStoredSafety, SAFETY_CLASSES} from './safety';
import {STEP_KINDS} from './stepKinds';

export const MAX_STEP_COUNT = 100;

const stepSchema = z.discriminatedUnion(
  'kind',
  Object.entries(STEP_KINDS).map(([kind, {valueSchema}]) =>
    z.object({kind: z.literal(kind), value: valueSchema}),
  ),
);

export const stepsSchema = z
  .array(stepSchema)
  .min(1, 'Add at least one step.')
  .max(MAX_STEP_COUNT, `A macro can have at most ${MAX_STEP_COUNT} steps.`);

/** Parsing recomputes `safety`, whatever the input says. */
export const macroSchema = z
  .object({
    id: z.uuid(),
    name: nameSchema,
    safety: z.enum(SAFETY_CLASSES).catch('Safe'),
    steps: stepsSchema,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .transform(macro => ({...macro, safety: computeStoredSafety(macro)}));

/** Returns the steps that restore `slice`, without settings no step can hold. */
export function buildStepsFromSlice(slice) {
  const hasFilter = getFilterWidthsHz(slice.mode).length > 0;
  const widthHz = findFilterPresetHz(slice) ?? getFilterWidthHz(slice);
  return [
    {kind: 'mode', value: slice.mode},
    {kind: 'frequency', value: slice.frequencyHz},
    {kind: 'filter', value: hasFilter ? widthHz : null},
    {kind: 'rit', value: slice.ritOn ? slice.ritHz : 0},
    {kind: 'afGain', value: slice.afGain},
  ].filter(step => stepSchema.safeParse(step).success);
}
