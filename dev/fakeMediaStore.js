import { Buffer } from 'node:buffer';
import { Reason } from '@gatuo/functions/domain';

import { AppError } from '../src/lib/errors.js';
import { assertPhotoSize } from '../src/services/mediaStore.js';

/** An in-memory MediaStore for one player. It does not decode or resize images. */
export function createFakeMediaStore({ readBytes }) {
  const bytesByKey = new Map();
  const removedKeys = new Set();
  let delayMs = 0;
  let refusalReason = null;

  async function simulateRequest() {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (refusalReason) throw new AppError(refusalReason, `refusalReason=${refusalReason}`);
  }

  return {
    async upload(key, localUri) {
      const bytes = await readBytes(localUri);
      assertPhotoSize(bytes);
      await simulateRequest();
      if (removedKeys.has(key)) throw new AppError(Reason.MEDIA_NOT_FOUND, `${key} was removed`);
      if (!bytesByKey.has(key)) bytesByKey.set(key, bytes);
    },
    urlFor: (key) =>
      `data:image/jpeg;base64,${Buffer.from(bytesByKey.get(key) ?? []).toString('base64')}`,
    async remove(key) {
      await simulateRequest();
      if (bytesByKey.delete(key)) removedKeys.add(key);
    },

    getKeys: () => [...bytesByKey.keys()],
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    /** Requests reject with `reason` until it is set to null. */
    setRefusal(reason) {
      refusalReason = reason;
    },
  };
}
