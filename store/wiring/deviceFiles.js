import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

const CHUNK_BYTES = 64 * 1024;
const SHARE_DIRECTORY_NAME = 'Shared';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

// `uri` is the picker's copy in the cache directory, not the user's own file.
async function* readAndDeleteCopy(uri) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    while (handle.offset < handle.size) {
      yield handle.readBytes(
        Math.min(CHUNK_BYTES, handle.size - handle.offset),
      );
    }
  } finally {
    handle.close();
    file.delete();
  }
}

/** The `files` dependency: the system's document picker and share sheet. */
export const deviceFiles = {
  /** Resolves `{name, sizeBytes, byteChunks}`, or null when cancelled. */
  async pickFile() {
    const {canceled, assets} = await getDocumentAsync({
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{name, size, uri}] = assets;
    return {name, sizeBytes: size, byteChunks: readAndDeleteCopy(uri)};
  },

  async shareJsonFile(name, text) {
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, name);
    file.create({overwrite: true, intermediates: true});
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },

  /** Deletes the copies that picking and sharing left in the cache directory. */
  async deleteCachedFiles() {
    [SHARE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]
      .map(name => new Directory(Paths.cache, name))
      .filter(directory => directory.exists)
      .forEach(directory => directory.delete());
  },
};
