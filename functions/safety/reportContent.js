import { FieldValue } from 'firebase-admin/firestore';
import { DomainError, MIN_REPORTERS_TO_REJECT_PHOTO, Reason } from '../domain/index.js';
import { recordRateLimitedCall } from '../lib/enforceRateLimit.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { getVenuePhotoRef, getVenueRef } from '../venues/venueDocuments.js';
import { assertOtherPlayer } from './assertOtherPlayer.js';

/** Reads, then writes. `reportedPlayerId` is the reported player or the photo's uploader. */
async function writeReport(context, reportRef, fields) {
  const { transaction, playerId, nowMs } = context;
  await recordRateLimitedCall(context, 'reportContent');
  transaction.create(reportRef, {
    ...fields,
    reporterId: playerId,
    status: 'OPEN',
    createdAt: nowMs,
  });
}

async function reportPlayer(context, reportRef, input) {
  await assertOtherPlayer(context, { targetId: input.targetId, field: 'targetId' });
  await writeReport(context, reportRef, { ...input, reportedPlayerId: input.targetId });
}

async function reportVenuePhoto(context, reportRef, input) {
  const { db, transaction } = context;
  const { targetId: key } = input;
  const photo = (await transaction.get(getVenuePhotoRef(db, key))).data();
  const isApproved = photo?.status === 'APPROVED';
  // A reporter may still be viewing a photo that other reports have rejected.
  if (!isApproved && photo?.rejectionReason !== 'REPORTED') {
    throw new DomainError(Reason.MEDIA_NOT_FOUND, 'targetId is not a published venue photo.');
  }
  const openReports = await transaction.get(
    db
      .collection('reports')
      .where('targetId', '==', key)
      .where('status', '==', 'OPEN')
      .limit(MIN_REPORTERS_TO_REJECT_PHOTO),
  );
  await writeReport(context, reportRef, { ...input, reportedPlayerId: photo.uploaderId });

  if (isApproved && openReports.size + 1 >= MIN_REPORTERS_TO_REJECT_PHOTO) {
    transaction.update(getVenuePhotoRef(db, key), {
      status: 'REJECTED',
      rejectionReason: 'REPORTED',
    });
    transaction.update(getVenueRef(db, photo.venueId), { photoKeys: FieldValue.arrayRemove(key) });
  }
}

/** A second report of the same target by the same player changes nothing. */
export function reportContent(caller, { targetType, targetId, reason }) {
  const reportRef = caller.db.doc(`reports/${targetType}_${targetId}_${caller.playerId}`);
  const reportTarget = targetType === 'PLAYER' ? reportPlayer : reportVenuePhoto;
  return runCallerTransaction(caller, async (context) => {
    if ((await context.transaction.get(reportRef)).exists) return;
    await reportTarget(context, reportRef, { targetType, targetId, reason });
  });
}
