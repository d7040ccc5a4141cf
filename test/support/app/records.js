import {randomUUID} from 'node:crypto';
import {DEFAULT_LAYOUTS} from '../../../utils/layouts/layouts';
import {addTile} from '../../../utils/layouts/tileEdits';

const TIMESTAMP = '2027-01-07T12:00:00.000Z';

/** Returns `records` with one macro per entry of `{name: [[kind, value], ...]}`. */
export function createMacroRecords(stepsByName, safety = 'Safe') {
  const items = Object.entries(stepsByName).map(([name, steps]) => ({
    id: randomUUID(),
    name,
    safety,
    steps: steps.map(([kind, value]) => ({kind, value})),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  }));
  return {macros: {items}};
}

export function createGoalRecords(...goals) {
  const defaults = {
    bands: [],
    modes: [],
    isConfirmedOnly: false,
    references: [],
  };
  return {
    goals: {
      items: goals.map(goal => ({id: randomUUID(), ...defaults, ...goal})),
    },
  };
}

/** Returns `records` whose phone layout also has the tiles of `types`. */
export function createLayoutRecords(...types) {
  const layout = types.reduce(
    (result, type) => addTile(result, type),
    DEFAULT_LAYOUTS.phone,
  );
  return {layouts: {items: [layout, DEFAULT_LAYOUTS.tablet]}};
}
