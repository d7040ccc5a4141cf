import * as z from 'zod';
import {goalSchema} from '../../utils/awards/goals';
import {BAND_NAMES} from '../../utils/awards/qsos';
import {layoutSchema, normalizeLayouts} from '../../utils/layouts/layouts';
import {MODE_GROUPS} from '../../utils/modes';
import {DEFAULT_PREFS, prefsSchema} from '../../utils/prefs';
import {radioSchema} from '../../utils/radios';
import {DEFAULT_STEP_SET, stepSetSchema} from '../../utils/tuningSteps';
import {logbookLinkSchema} from '../logbook/logbookLink';
import {macroSchema} from '../macros/macroSchema';

function removeDuplicateIds(items) {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

// The data of a list is `{items}`. One damaged item does not lose the others.
function defineList(itemSchema, normalizeItems = items => items) {
  return {
    schema: z.object({
      items: z
        .array(itemSchema)
        .refine(
          items => removeDuplicateIds(items).length === items.length,
          'Two entries have the same ID.',
        )
        .transform(items => normalizeItems(items)),
    }),
    defaultData: {items: normalizeItems([])},
    normalizeItems,
    salvageData(data) {
      const validItems = (Array.isArray(data?.items) ? data.items : [])
        .map(item => itemSchema.safeParse(item).data)
        .filter(Boolean);
      return {items: normalizeItems(removeDuplicateIds(validItems))};
    },
  };
}

/** The stored records. `name` is the storage key; `label` is for messages. */
export const RECORDS = {
  radios: {
    name: 'radios',
    label: 'saved radios',
    version: 1,
    ...defineList(radioSchema),
  },
  layouts: {
    name: 'layouts',
    label: 'layouts',
    version: 1,
    ...defineList(layoutSchema, normalizeLayouts),
  },
  macros: {
    name: 'macros',
    label: 'macros',
    version: 1,
    ...defineList(macroSchema),
  },
  goals: {
    name: 'goals',
    label: 'award goals',
    version: 1,
    ...defineList(goalSchema),
  },
  stepSet: {
    name: 'stepSet',
    label: 'tuning steps',
    version: 1,
    schema: stepSetSchema,
    defaultData: DEFAULT_STEP_SET,
  },
  prefs: {
    name: 'prefs',
    label: 'preferences',
    version: 1,
    schema: prefsSchema,
    defaultData: DEFAULT_PREFS,
  },
  spotFilters: {
    name: 'spotFilters',
    label: 'spot filters',
    version: 1,
    schema: z.object({
      bands: z.array(z.enum(BAND_NAMES)),
      modeGroups: z.array(z.enum(MODE_GROUPS)),
      maxAgeMinutes: z.int().positive(),
      isNeededOnly: z.boolean(),
    }),
    defaultData: {
      bands: [],
      modeGroups: [],
      maxAgeMinutes: 30,
      isNeededOnly: false,
    },
  },
  spotFeed: {
    name: 'spotFeed',
    label: 'spot feed settings',
    version: 1,
    schema: z.object({
      feed: z
        .object({
          host: z.string().min(1),
          port: radioSchema.shape.port,
          loginCall: z.string(),
        })
        .nullable(),
    }),
    defaultData: {feed: null},
  },
  logbookLink: {
    name: 'logbookLink',
    label: 'logbook settings',
    version: 1,
    schema: z.object({link: logbookLinkSchema.nullable()}),
    defaultData: {link: null},
  },
};
