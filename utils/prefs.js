import * as z from 'zod';
import {parseCallsign} from './callsigns';

export const MIN_DETENTS_PER_TURN = 12;
export const MAX_DETENTS_PER_TURN = 96;
export const CALLSIGN_ERROR = 'That is not a callsign, such as K1ABC.';

export const prefsSchema = z.object({
  myCall: z
    .string()
    .refine(
      myCall => myCall === '' || parseCallsign(myCall) === myCall,
      CALLSIGN_ERROR,
    ),
  haptics: z.boolean(),
  keepScreenOn: z.boolean(),
  detentsPerTurn: z.int().min(MIN_DETENTS_PER_TURN).max(MAX_DETENTS_PER_TURN),
  showSpotsOnRadio: z.boolean(),
});

export const DEFAULT_PREFS = {
  myCall: '',
  haptics: true,
  keepScreenOn: true,
  detentsPerTurn: 24,
  showSpotsOnRadio: false,
};
