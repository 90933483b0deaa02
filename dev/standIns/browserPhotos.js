import { AppError, ClientReason } from '../../src/lib/errors';
import { pickPhoto } from '../../src/services/photoPicker';

function getStorageKey(key) {
  return `queued-photo.${key}`;
}

function readAsDataUrl(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

/** Stands in for the phone's document directory. */
export const browserPhotoFiles = {
  async save(key, sourceUri) {
    const response = await fetch(sourceUri);
    localStorage.setItem(getStorageKey(key), await readAsDataUrl(await response.blob()));
  },
  getUri: (key) => localStorage.getItem(getStorageKey(key)),
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  remove: async (key) => localStorage.removeItem(getStorageKey(key)),
};

/** The real picker, or a denied camera permission when the address has `?photos=denied`. */
export async function pickBrowserPhoto(sourceName) {
  if (sourceName === 'camera' && sessionStorage.photos === 'denied') {
    throw new AppError(ClientReason.CAMERA_DENIED, 'The address has photos=denied');
  }
  return pickPhoto(sourceName);
}
