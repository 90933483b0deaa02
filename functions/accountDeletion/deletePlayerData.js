// Every step can be repeated, and can run concurrently with another run of itself.
import { runBattleTransaction } from '../battles/battleDocuments.js';
import { cancelBattles } from '../battles/closeBattles.js';
import { removeParticipant } from '../battles/participants.js';
import { EXPIRABLE_BATTLE_STATES, replaceVerdict } from '../domain/index.js';
import { processConcurrently, processInBatches } from '../lib/processInBatches.js';
import { writeTombstone } from '../media/mediaDocuments.js';
import { deleteBlock, getIncomingBlocksRef, readBlockedIds } from '../safety/blockDocuments.js';
import { removeVenuePhoto } from '../venues/removeVenuePhoto.js';
import { getVenueRef } from '../venues/venueDocuments.js';

/** `[collectionName, field]`: a document is deleted when its `field` is the player's id. */
const PLAYER_ID_FIELDS = [
  ['genStats', 'playerId'],
  ['badges', 'playerId'],
  ['tops', 'ownerId'],
  ['invitations', 'inviterId'],
  ['invitations', 'inviteeId'],
  ['reports', 'reporterId'],
  ['reports', 'reportedPlayerId'],
  ['venueCreators', 'creatorId'],
  ['rateLimits', 'playerId'],
  ['sessions', 'playerId'],
];

const getPlayerQuery = ({ db, playerId }, collectionName, field) =>
  db.collection(collectionName).where(field, '==', playerId);

/** A guest stays in a STARTED battle, so that its host can still submit the results. */
function leaveBattles({ db, playerId, nowMs }) {
  const query = db
    .collection('battles')
    .where('participantIds', 'array-contains', playerId)
    .where('state', 'in', EXPIRABLE_BATTLE_STATES)
    .orderBy('deadlineAt');
  return processConcurrently(query, ({ id }) =>
    runBattleTransaction({ db, nowMs }, id, async (context, battle) => {
      if (battle.hostId === playerId && EXPIRABLE_BATTLE_STATES.includes(battle.state)) {
        await cancelBattles(context, [battle], 'HOST_DELETED');
      } else if (battle.state === 'OPEN') {
        removeParticipant(context, battle, playerId);
      }
    }),
  );
}

/** The hideVenues job applies the hiding rule to the corrected tallies. */
function deleteReviews({ db, playerId }) {
  return processConcurrently(
    getPlayerQuery({ db, playerId }, 'venueReviews', 'playerId'),
    (snapshot) =>
      db.runTransaction(async (transaction) => {
        const [review, venue] = await transaction.getAll(
          snapshot.ref,
          getVenueRef(db, snapshot.get('venueId')),
        );
        if (!review.exists) return;
        const reviewCounts = replaceVerdict(venue.get('reviewCounts'), review.get('verdict'));
        transaction.update(venue.ref, { reviewCounts });
        transaction.delete(review.ref);
      }),
  );
}

async function deletePhotos(context) {
  const { db } = context;
  await processConcurrently(getPlayerQuery(context, 'venuePhotos', 'uploaderId'), ({ id }) =>
    removeVenuePhoto(context, { photoKey: id }),
  );
  // One commit per photo: the size of deleted documents counts towards a commit's 10 MiB.
  await processConcurrently(getPlayerQuery(context, 'media', 'ownerId'), ({ id }) =>
    db.runTransaction(async (transaction) => writeTombstone({ db, transaction }, id)),
  );
}

async function deleteBlocks({ db, playerId }) {
  const runDeleteBlock = (block) =>
    db.runTransaction((transaction) => deleteBlock({ db, transaction }, block));
  // Sequential, because all of these transactions write the player's own two documents.
  for (const otherId of new Set(await readBlockedIds({ db }, playerId))) {
    await runDeleteBlock({ blockerId: playerId, blockedId: otherId });
    await runDeleteBlock({ blockerId: otherId, blockedId: playerId });
  }
  await getIncomingBlocksRef(db, playerId).delete();
}

function deleteDocuments(query) {
  return processInBatches(query, (snapshots) => {
    const batch = query.firestore.batch();
    for (const { ref } of snapshots) batch.delete(ref);
    return batch.commit();
  });
}

/** Removes what `startAccountDeletion` leaves, except the Auth user and the account. */
export async function deletePlayerData(context) {
  await leaveBattles(context);
  await deleteReviews(context);
  // Before the reports, so that no photo can be reported afterwards, and before the tops, so that
  // their triggers have nothing to write.
  await deletePhotos(context);
  await deleteBlocks(context);
  for (const [collectionName, field] of PLAYER_ID_FIELDS) {
    await deleteDocuments(getPlayerQuery(context, collectionName, field));
  }
}
