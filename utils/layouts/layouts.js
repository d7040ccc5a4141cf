import * as z from 'zod';
import {nameSchema} from '../validation';
import {areTilesValid, COLUMN_COUNTS} from './grid';
import {replaceTiles} from './tileEdits';
import {TILE_TYPES} from './tileTypes';

export const DEVICE_CLASSES = Object.keys(COLUMN_COUNTS);

export const layoutSchema = z
  .object({
    id: z.uuid(),
    name: nameSchema,
    deviceClass: z.enum(DEVICE_CLASSES),
    tiles: z.array(
      z.object({
        type: z.enum(Object.keys(TILE_TYPES)),
        col: z.int().min(0),
        row: z.int().min(0),
        w: z.int(),
        h: z.int(),
      }),
    ),
    active: z.boolean(),
  })
  .refine(
    ({tiles, deviceClass}) => areTilesValid(tiles, deviceClass),
    'Its tiles overlap or do not fit the grid.',
  );

// Parsing gives it the key order of a loaded layout, so their JSON is equal.
function defineLayout(fields, tiles) {
  return layoutSchema.parse(replaceTiles(fields, tiles));
}

export const DEFAULT_LAYOUTS = {
  phone: defineLayout(
    {
      id: '6f1d1a10-0000-4000-8000-000000000001',
      name: 'Phone',
      deviceClass: 'phone',
      active: true,
    },
    [
      {type: 'vfo', w: 4, h: 10},
      {type: 'band', w: 4, h: 4},
      {type: 'mode', w: 4, h: 2},
      {type: 'filter', w: 4, h: 2},
      {type: 'offsets', w: 4, h: 2},
      {type: 'receive', w: 4, h: 2},
    ],
  ),
  tablet: defineLayout(
    {
      id: '6f1d1a10-0000-4000-8000-000000000002',
      name: 'Tablet',
      deviceClass: 'tablet',
      active: true,
    },
    [
      {type: 'vfo', w: 5, h: 17},
      {type: 'band', w: 4, h: 6},
      {type: 'spots', w: 3, h: 22},
      {type: 'mode', w: 4, h: 5},
      {type: 'filter', w: 4, h: 3},
      {type: 'receive', w: 4, h: 3},
      {type: 'signal', w: 5, h: 2},
      {type: 'offsets', w: 5, h: 3},
      {type: 'macros', w: 4, h: 5},
    ],
  ),
};

/** Makes `layout` the active one of its device class. */
export function activateLayout(layouts, {id, deviceClass}) {
  return layouts.map(layout =>
    layout.deviceClass === deviceClass
      ? {...layout, active: layout.id === id}
      : layout,
  );
}

/** Returns `layouts` with exactly one active layout for each device class. */
export function normalizeLayouts(layouts) {
  let result = layouts;
  for (const deviceClass of DEVICE_CLASSES) {
    const candidates = layouts.filter(
      layout => layout.deviceClass === deviceClass,
    );
    const activeLayout =
      candidates.find(layout => layout.active) ?? candidates[0];
    result = activeLayout
      ? activateLayout(result, activeLayout)
      : [...result, DEFAULT_LAYOUTS[deviceClass]];
  }
  return result;
}
