// media/{key} is { ownerId, createdAt, width, height, referencedBy, expiresAt }. `referencedBy` is
// the path of the one document that shows the photo; until there is one, `expiresAt` is set.
// A removed key keeps only { isRemoved: true }. The bytes are in mediaFiles/{key}_{size}.

export const MEDIA_SIZES = ['full', 'thumbnail'];

export const getMediaRef = (db, key) => db.doc(`media/${key}`);
export const getMediaFileRef = (db, key, size) => db.doc(`mediaFiles/${key}_${size}`);

export function deleteMediaFiles({ db, transaction }, key) {
  MEDIA_SIZES.forEach((size) => transaction.delete(getMediaFileRef(db, key, size)));
}

/** Deletes the photo and leaves a tombstone, so that `key` can never name other bytes. */
export function writeTombstone({ db, transaction }, key) {
  deleteMediaFiles({ db, transaction }, key);
  transaction.set(getMediaRef(db, key), { isRemoved: true });
}

export function writeReference({ db, transaction }, key, documentPath) {
  transaction.update(getMediaRef(db, key), { referencedBy: documentPath, expiresAt: null });
}
