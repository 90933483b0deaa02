import { UNREFERENCED_MEDIA_MAX_AGE_MS } from '../domain/index.js';
import { enforceRateLimit } from '../lib/enforceRateLimit.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { encodePhoto } from './encodePhoto.js';
import { getMediaFileRef, getMediaRef, MEDIA_SIZES } from './mediaDocuments.js';
import { assertMediaOwner } from './mediaReferences.js';

/** A retry by the owner keeps the stored bytes, renews the expiry and is not rate limited. */
export async function uploadMedia(caller, { key, bytes }) {
  const { db, playerId, nowMs } = caller;
  const mediaRef = getMediaRef(db, key);
  const expiresAt = nowMs + UNREFERENCED_MEDIA_MAX_AGE_MS;

  async function renewIfStored(transaction) {
    const media = await transaction.get(mediaRef);
    if (!media.exists) return false;
    assertMediaOwner(media, playerId);
    if (!media.get('referencedBy')) transaction.update(mediaRef, { expiresAt });
    return true;
  }

  if (await db.runTransaction(renewIfStored)) return;
  await enforceRateLimit(caller, 'uploadMedia');
  const { width, height, files } = await encodePhoto(bytes);

  await runCallerTransaction(caller, async ({ transaction }) => {
    // A concurrent request may have stored the key during encoding.
    if (await renewIfStored(transaction)) return;
    transaction.create(mediaRef, {
      ownerId: playerId,
      createdAt: nowMs,
      width,
      height,
      referencedBy: null,
      expiresAt,
    });
    for (const size of MEDIA_SIZES) {
      transaction.create(getMediaFileRef(db, key, size), { bytes: files[size] });
    }
  });
}
