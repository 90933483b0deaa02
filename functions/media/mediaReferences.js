import { DomainError, Reason } from '../domain/index.js';
import { getMediaRef } from './mediaDocuments.js';

/** Clients write tops directly, so a top can hold a key before its trigger sets `referencedBy`. */
export async function isMediaReferenced({ db, transaction }, media) {
  if (media.get('referencedBy')) return true;
  const tops = await transaction.get(
    db.collection('tops').where('photoKey', '==', media.id).limit(1),
  );
  return !tops.empty;
}

export function assertMediaOwner(media, playerId) {
  if (!media.get('ownerId')) {
    throw new DomainError(Reason.MEDIA_NOT_FOUND, 'The media key is unknown or was removed.');
  }
  if (media.get('ownerId') !== playerId) {
    throw new DomainError(Reason.NOT_OWNER, 'The media key belongs to another player.');
  }
}

/** Throws unless `playerId` owns `key` and no document references it. Only reads. */
export async function assertMediaAvailable({ db, transaction, playerId }, key) {
  const media = await transaction.get(getMediaRef(db, key));
  assertMediaOwner(media, playerId);
  if (await isMediaReferenced({ db, transaction }, media)) {
    throw new DomainError(Reason.MEDIA_IN_USE, 'The media key is referenced by a document.');
  }
}
