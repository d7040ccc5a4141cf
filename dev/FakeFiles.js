import {setStringAsync} from 'expo-clipboard';
import {getDocumentAsync} from 'expo-document-picker';
import {showNotice} from '../store/useNoticeStore';

async function* readWholeFile(uri) {
  const response = await fetch(uri);
  yield new Uint8Array(await response.arrayBuffer());
}

/** The `files` dependency without expo-file-system, which a browser lacks. */
export const fakeFiles = {
  async pickFile() {
    const {assets} = await getDocumentAsync({base64: false});
    const asset = assets?.[0];
    return asset
      ? {
          name: asset.name,
          sizeBytes: asset.size,
          byteChunks: readWholeFile(asset.uri),
        }
      : null;
  },

  async shareJsonFile(name, text) {
    await setStringAsync(text);
    showNotice(
      `The preview has no share sheet, so ${name} is on the clipboard.`,
    );
  },

  // This stand-in writes no file.
  async deleteCachedFiles() {},
};
