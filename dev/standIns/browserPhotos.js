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

/** The real picker, or a denied permission when the address has `?photos=denied`. */
export async function pickBrowserPhoto(sourceName) {
  if (sessionStorage.photos !== 'denied') return pickPhoto(sourceName);
  const reason = sourceName === 'camera' ? ClientReason.CAMERA_DENIED : ClientReason.LIBRARY_DENIED;
  throw new AppError(reason, 'The address has photos=denied');
}
