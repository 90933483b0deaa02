import { FieldValue } from 'firebase-admin/firestore';
import { writeTombstone } from '../media/mediaDocuments.js';
import { getVenuePhotoRef, getVenueRef } from './venueDocuments.js';

/** Another player's key is ignored like an unknown one, so the response reveals nothing. */
export async function removeVenuePhoto({ db, playerId }, { photoKey }) {
  await db.runTransaction(async (transaction) => {
    const photo = await transaction.get(getVenuePhotoRef(db, photoKey));
    if (photo.get('uploaderId') !== playerId) return;
    if (photo.get('status') === 'APPROVED') {
      transaction.update(getVenueRef(db, photo.get('venueId')), {
        photoKeys: FieldValue.arrayRemove(photoKey),
      });
    }
    transaction.delete(photo.ref);
    writeTombstone({ db, transaction }, photoKey);
  });
}
