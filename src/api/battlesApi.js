import { ACTIVE_BATTLE_STATES, getStatsId } from '@gatuo/functions/domain';
import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';

import { ClientReason } from '../lib/errors.js';
import { fetchDocuments, watchDocument, watchDocuments } from './firestore.js';
import { fetchPlayersById } from './playersApi.js';
import { createCallable } from './request.js';

const MAX_ACTIVE_BATTLE_COUNT = 50;
const ENDED_BATTLE_COUNT = 10;

export const createBattle = createCallable('createBattle');
export const joinBattle = createCallable('joinBattle');
export const leaveBattle = createCallable('leaveBattle');
export const startBattle = createCallable('startBattle');
export const cancelBattle = createCallable('cancelBattle');
export const submitMatchResults = createCallable('submitMatchResults');
export const confirmMatchResult = createCallable('confirmMatchResult');
export const disputeMatchResult = createCallable('disputeMatchResult');
export const listVenueBattles = createCallable('listVenueBattles');

/** The rules deny a battle to a player whom a participant has blocked; it then reads as missing. */
export function watchBattle({ db }, battleId, observer) {
  return watchDocument(doc(db, 'battles', battleId), {
    ...observer,
    onError: (error) =>
      error.reason === ClientReason.PERMISSION_DENIED
        ? observer.onData(null)
        : observer.onError(error),
  });
}

function createOwnBattlesQuery(db, playerId, ...constraints) {
  return query(
    collection(db, 'battles'),
    where('participantIds', 'array-contains', playerId),
    ...constraints,
  );
}

export function watchActiveBattles({ db }, playerId, observer) {
  const constraints = [
    where('state', 'in', ACTIVE_BATTLE_STATES),
    orderBy('deadlineAt'),
    limit(MAX_ACTIVE_BATTLE_COUNT),
  ];
  return watchDocuments(createOwnBattlesQuery(db, playerId, ...constraints), observer);
}

export function watchEndedBattles({ db }, playerId, observer) {
  const constraints = [
    where('endedAt', '>', 0),
    orderBy('endedAt', 'desc'),
    limit(ENDED_BATTLE_COUNT),
  ];
  return watchDocuments(createOwnBattlesQuery(db, playerId, ...constraints), observer);
}

/** Returns `fetchPlayersById` with each player's `points` in `generation`, if they have any. */
export async function fetchParticipants(firebase, { participantIds, generation }) {
  if (participantIds.length === 0) return {};
  const statsIds = participantIds.map((playerId) => getStatsId(playerId, generation));
  const [playersById, statsList] = await Promise.all([
    fetchPlayersById(firebase, participantIds),
    fetchDocuments(query(collection(firebase.db, 'genStats'), where(documentId(), 'in', statsIds))),
  ]);
  for (const { playerId, points } of statsList) {
    playersById[playerId] &&= { ...playersById[playerId], points };
  }
  return playersById;
}
