import { collection, query, where } from 'firebase/firestore';

import { fetchCount, fetchPage, watchDocuments } from './firestore.js';
import { fetchPlayersById } from './playersApi.js';
import { createCallable } from './request.js';

const HISTORY_PAGE_SIZE = 15;

export const markBadgeCelebrated = createCallable('markBadgeCelebrated');

export function watchPlayerStats({ db }, playerId, observer) {
  return watchDocuments(
    query(collection(db, 'genStats'), where('playerId', '==', playerId)),
    observer,
  );
}

export function watchBadges({ db }, playerId, observer) {
  return watchDocuments(
    query(collection(db, 'badges'), where('playerId', '==', playerId)),
    observer,
  );
}

/** Returns a page of matches as `playerId` saw them. A deleted player's `opponent` is null. */
export async function fetchHistoryPage(firebase, playerId, cursor) {
  const { items: records, nextCursor } = await fetchPage(
    query(collection(firebase.db, 'matchRecords'), where('playerIds', 'array-contains', playerId)),
    { descendingFields: ['playedAt', 'matchIndex'], pageSize: HISTORY_PAGE_SIZE, cursor },
  );
  const getOpponentId = (record) => record.playerIds.find((id) => id !== playerId);
  const playersById = await fetchPlayersById(firebase, records.map(getOpponentId));
  const items = records.map((record) => {
    const { id, generation, playedAt, isScored, winnerPointChange, loserPointChange } = record;
    const isWin = record.winnerId === playerId;
    const pointChange = isWin ? winnerPointChange : loserPointChange;
    const opponent = playersById[getOpponentId(record)];
    return { id, generation, playedAt, isScored, isWin, pointChange, opponent };
  });
  return { items, nextCursor };
}

/** Counts the scored matches that `playerId` won and lost against `opponentId`. */
export async function fetchHeadToHead({ db }, playerId, opponentId) {
  const countWins = (winnerId, loserId) =>
    fetchCount(
      query(
        collection(db, 'matchRecords'),
        where('winnerId', '==', winnerId),
        where('loserId', '==', loserId),
        where('isScored', '==', true),
      ),
    );
  const [wins, losses] = await Promise.all([
    countWins(playerId, opponentId),
    countWins(opponentId, playerId),
  ]);
  return { wins, losses };
}
