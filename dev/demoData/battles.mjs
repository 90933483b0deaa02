import { fromTaiwanTime, HOUR_MS, MINUTE_MS, toTaiwanTime } from '@gatuo/functions/domain';

import { getDemoPlayerId } from './playerTable.mjs';
import { DEMO_VENUES_BY_KEY } from './venues.mjs';

// The first participant is the host. A battle without `startHour` (Taiwan time) is instant.
const DEMO_BATTLES = [
  {
    id: 'demo-battle-daan-instant',
    venueKey: 'daan-park',
    generation: 'X',
    maxPlayers: 4,
    playerKeys: ['xiaokai', 'leishen', 'fish'],
  },
  {
    id: 'demo-battle-daan-scheduled',
    venueKey: 'daan-park',
    generation: 'BURST',
    maxPlayers: 8,
    playerKeys: ['qingtian', 'axiang'],
    startHour: 14,
  },
  {
    id: 'demo-battle-memorial-hall',
    venueKey: 'memorial-hall',
    generation: 'METAL',
    maxPlayers: 6,
    playerKeys: ['xiaohao', 'overtime', 'leo'],
    startHour: 19.5,
  },
  {
    id: 'demo-battle-youth-park',
    venueKey: 'youth-park',
    generation: 'WOOD',
    maxPlayers: 4,
    playerKeys: ['abo'],
    startHour: 9,
  },
  {
    id: 'demo-battle-taichung',
    venueKey: 'taichung',
    generation: 'X',
    maxPlayers: 4,
    playerKeys: ['qinmei', 'fengjia'],
  },
];

function getNextStartAt(startHour, nowMs) {
  const startToday = toTaiwanTime(nowMs).startOf('day').add(startHour, 'hour');
  const isUpcoming = fromTaiwanTime(startToday) > nowMs;
  return fromTaiwanTime(isUpcoming ? startToday : startToday.add(1, 'day'));
}

function createBattleDocument({ venueKey, generation, maxPlayers, playerKeys, startHour }, nowMs) {
  const venue = DEMO_VENUES_BY_KEY[venueKey];
  const participantIds = playerKeys.map(getDemoPlayerId);
  const isInstant = startHour === undefined;
  const createdAt = nowMs - 10 * MINUTE_MS;
  const startAt = isInstant ? createdAt : getNextStartAt(startHour, nowMs);
  return {
    venueId: venue.id,
    venueName: venue.name,
    venueLat: venue.lat,
    venueLng: venue.lng,
    hostId: participantIds[0],
    type: isInstant ? 'INSTANT' : 'SCHEDULED',
    generation,
    startAt,
    deadlineAt: startAt + HOUR_MS,
    maxPlayers,
    state: 'OPEN',
    participantIds,
    matchResults: [],
    createdAt,
  };
}

export async function seedBattles({ db, nowMs }) {
  await Promise.all(
    DEMO_BATTLES.map((battle) =>
      db.doc(`battles/${battle.id}`).set(createBattleDocument(battle, nowMs)),
    ),
  );
}

/** Recreates each demo battle that reached its deadline while still open. */
export async function refreshBattles({ db, nowMs }) {
  for (const battle of DEMO_BATTLES) {
    const snapshot = await db.doc(`battles/${battle.id}`).get();
    if (snapshot.get('state') === 'OPEN' && snapshot.get('deadlineAt') <= nowMs) {
      await snapshot.ref.set(createBattleDocument(battle, nowMs));
    }
  }
}
