import { Directory, File, Paths } from 'expo-file-system';

// Resolved on each use, because iOS moves the document directory when the app is updated.
function getDirectory() {
  return new Directory(Paths.document, 'queued-photos');
}

function getFile(key) {
  return new File(getDirectory(), `${key}.jpg`);
}

/** Keeps photos that wait for upload out of the cache directory, which the system may clear. */
export const photoFiles = {
  async save(key, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(key), { overwrite: true });
  },

  getUri: (key) => getFile(key).uri,

  readBytes: (uri) => new File(uri).bytes(),

  async remove(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
