import * as z from 'zod';
import {createAwardIndex} from '../../utils/awards/awardIndex';
import {toLogbookError} from './errors';
import {addIndexChunk, encodeIndexChunks} from './indexChunks';
import {createYielder} from './scheduling';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'shackdial/awardIndex/';
const BACKUP_KEY_PREFIX = 'shackdial/awardIndexBackup/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

const READ_ERROR_MESSAGE =
  'The copy of your log on this device could not be read. Download or import it again.';
const WRITE_ERROR_MESSAGE =
  'The copy of your log on this device could not be updated. Free some storage space and try again.';

const countSchema = z.int().nonnegative();
const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  generation: countSchema,
  chunkCount: countSchema,
  qsoCount: countSchema,
  skippedCount: countSchema,
  metadata: z.discriminatedUnion('source', [
    z.object({
      source: z.literal('file'),
      fileName: z.string(),
      updatedAt: z.number(),
    }),
    z.object({
      source: z.literal('wavelog'),
      logId: z.string(),
      cursors: z.record(z.string(), countSchema),
      rebuiltAt: z.number(),
      updatedAt: z.number(),
    }),
  ]),
});

function buildChunkKey(generation, chunkIndex) {
  return `${KEY_PREFIX}${generation}/${chunkIndex}`;
}

function parseGeneration(key) {
  return parseInt(key.slice(KEY_PREFIX.length), 10) || 0;
}

function wrapErrors(operation, message) {
  return (...parameters) =>
    operation(...parameters).catch(error => {
      throw toLogbookError(error, 'storageFailed', message);
    });
}

/**
 * Stores one snapshot: `{awardIndex, ...metadata}`. The chunks of a new index
 * get unused keys, and the single write of the manifest switches to them, so an
 * interruption leaves the old or the new snapshot. Calls must not overlap,
 * and `loadSnapshot` comes first.
 */
export function createIndexStorage(storage) {
  let storedChunks = null;
  let needsBackup = false;

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  // AsyncStorage rejects an empty list.
  async function removeKeys(keys) {
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }

  async function removeChunks(isRemovable) {
    try {
      const keys = await listKeys(KEY_PREFIX);
      await removeKeys(
        keys.filter(key => key !== MANIFEST_KEY && isRemovable(key)),
      );
    } catch {
      // The snapshot is intact, and the next load or save tries again.
    }
  }

  function removeOrphanChunks() {
    return removeChunks(
      key => parseGeneration(key) !== storedChunks?.generation,
    );
  }

  async function backUpUnreadableSnapshot() {
    if (!needsBackup) {
      return;
    }
    await removeKeys(await listKeys(BACKUP_KEY_PREFIX));
    for (const key of await listKeys(KEY_PREFIX)) {
      const backupKey = key.replace(KEY_PREFIX, BACKUP_KEY_PREFIX);
      await storage.setItem(backupKey, await storage.getItem(key));
    }
    needsBackup = false;
  }

  async function readSnapshot(manifestText) {
    const manifest = manifestSchema.parse(JSON.parse(manifestText));
    const {generation, chunkCount, metadata} = manifest;
    const awardIndex = createAwardIndex(manifest);
    const yieldIfDue = createYielder();
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const key = buildChunkKey(generation, chunkIndex);
      addIndexChunk(awardIndex, await storage.getItem(key));
      await yieldIfDue();
    }
    storedChunks = {awardIndex, generation, chunkCount};
    return {awardIndex, ...metadata};
  }

  /**
   * Resolves the snapshot, or null when there is none. An unreadable one stays
   * in storage and, unless `isReplaceable`, is backed up before the next write.
   */
  async function loadSnapshot({isReplaceable} = {}) {
    storedChunks = null;
    needsBackup = !isReplaceable;
    const manifestText = await storage.getItem(MANIFEST_KEY);
    const snapshot =
      manifestText === null ? null : await readSnapshot(manifestText);
    needsBackup = false;
    await removeOrphanChunks();
    return snapshot;
  }

  async function findUnusedGeneration() {
    const generations = (await listKeys(KEY_PREFIX)).map(parseGeneration);
    return Math.max(0, ...generations) + 1;
  }

  async function writeChunks(awardIndex, generation, signal) {
    const yieldIfDue = createYielder(signal);
    let chunkCount = 0;
    for (const chunkText of encodeIndexChunks(awardIndex)) {
      const key = buildChunkKey(generation, chunkCount++);
      await storage.setItem(key, chunkText);
      await yieldIfDue();
    }
    return {awardIndex, generation, chunkCount};
  }

  async function writeManifest(chunks, metadata) {
    const manifest = {
      version: FORMAT_VERSION,
      generation: chunks.generation,
      chunkCount: chunks.chunkCount,
      qsoCount: chunks.awardIndex.qsoCount,
      skippedCount: chunks.awardIndex.skippedCount,
      metadata,
    };
    await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    storedChunks = chunks;
  }

  async function saveSnapshot({awardIndex, ...metadata}, signal) {
    if (awardIndex === storedChunks?.awardIndex) {
      await writeManifest(storedChunks, metadata);
      return;
    }
    await backUpUnreadableSnapshot();
    const generation = await findUnusedGeneration();
    try {
      const chunks = await writeChunks(awardIndex, generation, signal);
      await writeManifest(chunks, metadata);
    } catch (error) {
      await removeChunks(key => parseGeneration(key) === generation);
      throw error;
    }
    await removeOrphanChunks();
  }

  async function removeSnapshot() {
    await backUpUnreadableSnapshot();
    await storage.removeItem(MANIFEST_KEY);
    storedChunks = null;
    await removeOrphanChunks();
  }

  return {
    loadSnapshot: wrapErrors(loadSnapshot, READ_ERROR_MESSAGE),
    saveSnapshot: wrapErrors(saveSnapshot, WRITE_ERROR_MESSAGE),
    removeSnapshot: wrapErrors(removeSnapshot, WRITE_ERROR_MESSAGE),
  };
}
