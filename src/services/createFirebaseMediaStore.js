import { fetchIdToken } from '../api/request';
import { createMediaStore } from './mediaStore';

/** Connects the media store to the signed-in user and to the functions at `functionsUrl`. */
export function createFirebaseMediaStore({ firebase: { auth }, functionsUrl, photoFiles }) {
  return createMediaStore({
    baseUrl: `${functionsUrl}/media`,
    getIdToken: () => fetchIdToken(auth),
    readBytes: photoFiles.readBytes,
  });
}
