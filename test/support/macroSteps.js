import {randomUUID} from 'node:crypto';

const CREATED_AT = '2027-01-07T12:00:00.000Z';

/** `[['mode', 'CW']]` -> `[{kind: 'mode', value: 'CW'}]` */
export function buildSteps(stepEntries) {
  return stepEntries.map(([kind, value]) => ({kind, value}));
}

/** Returns an unparsed macro, which claims to be Safe whatever its steps are. */
export function buildMacro(stepEntries, fields) {
  return {
    id: randomUUID(),
    name: 'Example',
    safety: 'Safe',
    steps: buildSteps(stepEntries),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}
