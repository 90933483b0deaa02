import {
  collection,
  documentId,
  endBefore,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { fetchCount, watchDocuments } from './firestore.js';

export const LEADERBOARD_PAGE_SIZE = 30;

/** A leaderboard's `scope` is `{ generation, county }`, with a `county` of null for the whole country. */
function createLeaderboardQuery(db, { generation, county }) {
  return query(
    collection(db, 'genStats'),
    where('generation', '==', generation),
    ...(county ? [where('county', '==', county)] : []),
    orderBy('points', 'desc'),
    orderBy('winRate', 'desc'),
    orderBy('playerCreatedAt'),
    orderBy(documentId()),
  );
}

export function watchLeaderboard({ db }, { scope, rowLimit }, observer) {
  return watchDocuments(query(createLeaderboardQuery(db, scope), limit(rowLimit)), observer);
}

/** Counts the rows ahead of the genStats document `stats`, without reading them. */
export async function fetchRank({ db }, { scope, stats }) {
  const { points, winRate, playerCreatedAt, id } = stats;
  const rowsAhead = query(
    createLeaderboardQuery(db, scope),
    endBefore(points, winRate, playerCreatedAt, id),
  );
  return (await fetchCount(rowsAhead)) + 1;
}
