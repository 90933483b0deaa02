import { FieldValue } from 'firebase-admin/firestore';
import { processSequentially } from '../lib/processInBatches.js';
import { getMediaFileRef } from '../media/mediaDocuments.js';
import { getVenuePhotoRef, getVenueRef } from '../venues/venueDocuments.js';
import { inspectPhoto } from './inspectPhoto.js';

/** Approves or rejects the photo `key`, unless it was removed or is already moderated. */
export async function moderateVenuePhoto({ db }, key) {
  // A key's bytes never change, so they are decoded outside the transaction.
  const file = await getMediaFileRef(db, key, 'full').get();
  const rejectionReason = await inspectPhoto(file.get('bytes'));

  await db.runTransaction(async (transaction) => {
    const photo = await transaction.get(getVenuePhotoRef(db, key));
    if (photo.get('status') !== 'PENDING') return;
    if (rejectionReason) {
      transaction.update(photo.ref, { status: 'REJECTED', rejectionReason });
      return;
    }
    transaction.update(photo.ref, { status: 'APPROVED' });
    transaction.update(getVenueRef(db, photo.get('venueId')), {
      photoKeys: FieldValue.arrayUnion(key),
    });
  });
}

/** Oldest first and one at a time, which keeps `photoKeys` in upload order and bounds memory. */
export async function moderateVenuePhotos({ db }) {
  const pendingPhotos = db
    .collection('venuePhotos')
    .where('status', '==', 'PENDING')
    .orderBy('createdAt');
  await processSequentially(pendingPhotos, ({ id }) => moderateVenuePhoto({ db }, id));
}
