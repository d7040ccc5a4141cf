import * as z from 'zod';
import {addKeys, listSlots} from '../../utils/awards/awardIndex';
import {PROGRAM_NAMES} from '../../utils/awards/programs';
import {BAND_NAMES} from '../../utils/awards/qsos';
import {MODE_GROUPS} from '../../utils/modes';

// Keeps a chunk far below 1 MB and quick to encode and decode.
const KEYS_PER_CHUNK = 4000;
const KEY_SEPARATOR = ' ';

const chunkSchema = z.object({
  program: z.enum(PROGRAM_NAMES),
  rows: z.array(
    z.tuple([
      z.enum(BAND_NAMES).nullable(),
      z.enum(MODE_GROUPS).nullable(),
      z.boolean(),
      z.string().min(1),
    ]),
  ),
});

function encodeChunk(program, keysBySlot) {
  const rows = [...keysBySlot].map(([slot, keys]) => [
    slot.band,
    slot.modeGroup,
    slot.isConfirmed,
    keys.join(KEY_SEPARATOR),
  ]);
  return JSON.stringify({program, rows});
}

function* encodeTable(program, table) {
  const keysBySlot = new Map();
  let keyCount = 0;
  for (const [key, entry] of table) {
    for (const slot of listSlots(entry)) {
      if (!keysBySlot.has(slot)) {
        keysBySlot.set(slot, []);
      }
      keysBySlot.get(slot).push(key);
      keyCount++;
    }
    if (keyCount >= KEYS_PER_CHUNK) {
      yield encodeChunk(program, keysBySlot);
      keysBySlot.clear();
      keyCount = 0;
    }
  }
  if (keyCount > 0) {
    yield encodeChunk(program, keysBySlot);
  }
}

/** Yields the tables of `awardIndex` as JSON texts of bounded size. */
export function* encodeIndexChunks(awardIndex) {
  for (const program of PROGRAM_NAMES) {
    yield* encodeTable(program, awardIndex.tables[program]);
  }
}

/** Adds an encoded chunk to `awardIndex`. Throws if `chunkText` is invalid. */
export function addIndexChunk(awardIndex, chunkText) {
  const {program, rows} = chunkSchema.parse(JSON.parse(chunkText));
  for (const [band, modeGroup, isConfirmed, keys] of rows) {
    const slot = {band, modeGroup, isConfirmed};
    addKeys(awardIndex.tables[program], keys.split(KEY_SEPARATOR), slot);
  }
}
