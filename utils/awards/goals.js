import * as z from 'zod';
import {MODE_GROUPS} from '../modes';
import {nameSchema} from '../validation';
import {AWARD_PROGRAMS, PROGRAM_NAMES} from './programs';
import {BAND_NAMES, parseBandName, parseModeGroup} from './qsos';
import {
  EMPTY_LIST_MESSAGE,
  LONG_LIST_MESSAGE,
  MAX_REFERENCE_COUNT,
} from './referenceList';

/** A stored goal. Empty `bands` or `modes` means all. */
export const goalSchema = z
  .object({
    id: z.string().min(1),
    name: nameSchema,
    program: z.enum(PROGRAM_NAMES),
    bands: z.array(z.enum(BAND_NAMES)),
    modes: z.array(z.enum(MODE_GROUPS)),
    isConfirmedOnly: z.boolean().default(false),
    references: z
      .array(z.string())
      .max(MAX_REFERENCE_COUNT, LONG_LIST_MESSAGE)
      .default([]),
  })
  .refine(
    ({program, references}) =>
      !AWARD_PROGRAMS[program].hasReferenceList || references.length > 0,
    {path: ['references'], error: EMPTY_LIST_MESSAGE},
  );

/** Returns `goal` with defaults and with the spelling that the index uses. */
export function normalizeGoal(goal) {
  const {bands = [], modes = [], references = []} = goal;
  const program = PROGRAM_NAMES.find(
    name => name.toUpperCase() === goal.program.toUpperCase(),
  );
  if (!program) {
    throw new Error(
      `goal.program must be one of ${PROGRAM_NAMES}, received ${goal.program}`,
    );
  }
  return {
    ...goal,
    program,
    bands: bands.map(band => parseBandName(band) ?? band),
    modes: modes.map(parseModeGroup),
    references: [...new Set(references.map(text => text.toUpperCase()))],
  };
}
