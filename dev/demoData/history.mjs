import {
  DAY_MS,
  fromTaiwanTime,
  getDistanceMeters,
  MINUTE_MS,
  NEARBY_RADIUS_METERS,
  toTaiwanTime,
} from '@gatuo/functions/domain';

import { scoreBattle } from '../../functions/stats/index.js';
import { FEATURED_BATTLE_ROWS, MEETUP_ROWS } from './historyTable.mjs';
import { DEMO_PLAYERS, getDemoPlayerId } from './playerTable.mjs';
import { createSeededRandom } from './random.mjs';

const HISTORY_DAY_COUNT = 42;
const MEETUP_PLAYER_COUNT = 8;
const MEETUP_MATCH_COUNT = 24;
const POPULAR_GENERATIONS = ['BURST', 'X'];
const FEATURED_PLAYER = DEMO_PLAYERS.find(({ id }) => id === getDemoPlayerId('xiaoyu'));
const REGION_FILTERS = {
  TAIPEI: ({ county }) => county === 'TPE',
  OTHER_COUNTIES: ({ county }) => county !== 'TPE',
  NATIONAL: () => true,
};

/** A time between 14:00 and 21:00 in Taiwan. */
function createPlayedAt({ nowMs, getRandom }, daysAgo) {
  const dayStartMs = fromTaiwanTime(toTaiwanTime(nowMs - daysAgo * DAY_MS).startOf('day'));
  return dayStartMs + Math.floor((14 + 7 * getRandom()) * 60) * MINUTE_MS;
}

function createFeaturedBattle(context, [daysAgo, generation, opponentKey, results]) {
  const opponentId = getDemoPlayerId(opponentKey);
  const matchResults = [...results].map((result) =>
    result === 'W'
      ? { winnerId: FEATURED_PLAYER.id, loserId: opponentId }
      : { winnerId: opponentId, loserId: FEATURED_PLAYER.id },
  );
  return { generation, matchResults, resultsSubmittedAt: createPlayedAt(context, daysAgo) };
}

/** Players on the radar keep to their listed generations, so that its filter stays selective. */
function getAttendanceWeight({ generations, position }, generation) {
  if (generations.includes(generation)) return generations[0] === generation ? 4 : 2;
  const isOnRadar = getDistanceMeters(FEATURED_PLAYER.position, position) <= NEARBY_RADIUS_METERS;
  return !isOnRadar && POPULAR_GENERATIONS.includes(generation) ? 1 : 0;
}

/** Weighted sampling without replacement (Efraimidis and Spirakis). */
function sampleItems({ getRandom }, items, sampleSize, getWeight = () => 1) {
  return items
    .filter((item) => getWeight(item) > 0)
    .map((item) => ({ item, sortKey: getRandom() ** (1 / getWeight(item)) }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .slice(0, sampleSize)
    .map(({ item }) => item);
}

function createMeetup(context, { generation, candidates, daysAgo }) {
  const players = sampleItems(context, candidates, MEETUP_PLAYER_COUNT, (player) =>
    getAttendanceWeight(player, generation),
  );
  const pairs = players.flatMap((first, index) =>
    players.slice(index + 1).map((second) => [first, second]),
  );
  const matchResults = sampleItems(context, pairs, MEETUP_MATCH_COUNT).map((pair) => {
    const [winner, loser] = sampleItems(context, pair, 2, ({ skill }) => skill);
    return { winnerId: winner.id, loserId: loser.id };
  });
  return { generation, matchResults, resultsSubmittedAt: createPlayedAt(context, daysAgo) };
}

function createBattles(nowMs) {
  const context = { nowMs, getRandom: createSeededRandom(4) };
  const players = DEMO_PLAYERS.filter((player) => player !== FEATURED_PLAYER).map((player) => ({
    ...player,
    skill: 1 + 2 * context.getRandom(),
  }));
  const meetups = MEETUP_ROWS.flatMap(([generation, region, battleCount]) =>
    Array.from({ length: battleCount }, (_, index) =>
      createMeetup(context, {
        generation,
        candidates: players.filter(REGION_FILTERS[region]),
        daysAgo: 2 + Math.floor((index * HISTORY_DAY_COUNT) / battleCount),
      }),
    ),
  );
  return [...meetups, ...FEATURED_BATTLE_ROWS.map((row) => createFeaturedBattle(context, row))]
    .sort((first, second) => first.resultsSubmittedAt - second.resultsSubmittedAt)
    .map((battle, index) => ({ id: `demo-history-${index}`, ...battle }));
}

export async function markBadgesCelebrated(db) {
  const batch = db.batch();
  for (const badge of (await db.collection('badges').get()).docs) {
    batch.update(badge.ref, { celebratedAt: badge.get('earnedAt') });
  }
  await batch.commit();
}

/** Scores six weeks of battles in chronological order. */
export async function seedHistory({ db, nowMs }) {
  for (const battle of createBattles(nowMs)) {
    await db.runTransaction((transaction) =>
      scoreBattle({ db, transaction, nowMs: battle.resultsSubmittedAt }, battle),
    );
  }
  await markBadgesCelebrated(db);
}
