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

/** A `board` is `{ generation, county }`, with a `county` of null for the whole country. */
function createBoardQuery(db, { generation, county }) {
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

export function watchLeaderboard({ db }, { board, rowLimit }, observer) {
  return watchDocuments(query(createBoardQuery(db, board), limit(rowLimit)), observer);
}

/** Counts the rows ahead of the genStats document `stats`, without reading them. */
export async function fetchRank({ db }, { board, stats }) {
  const { points, winRate, playerCreatedAt, id } = stats;
  const rowsAhead = query(
    createBoardQuery(db, board),
    endBefore(points, winRate, playerCreatedAt, id),
  );
  return (await fetchCount(rowsAhead)) + 1;
}
