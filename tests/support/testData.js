import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { getGridCell, getOpeningChanges } from '../../functions/domain/index.js';

/** 12 lowercase hexadecimal digits: valid as a document id, a project id suffix and a nickname. */
export function createUniqueId() {
  return randomBytes(6).toString('hex');
}

/** A position in the southern hemisphere, far from the demo data and from other tests. */
export function createRandomPosition() {
  return { lat: -5 - 45 * Math.random(), lng: 340 * Math.random() - 170 };
}

/** Returns a reproducible replacement for Math.random. */
export function createSeededRandom(seed) {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash('sha256').update(`${seed}:${callCount}`).digest().readUIntBE(0, 6) / 2 ** 48;
  };
}

/** A `playerLocations` document whose fuzzed point is exactly `position`. */
export function buildPlayerLocation(position, overrides) {
  return {
    id: createUniqueId(),
    gridCell: getGridCell(position).id,
    fuzzLat: position.lat,
    fuzzLng: position.lng,
    locationUpdatedAt: Date.now(),
    nickname: createUniqueId(),
    avatarKey: null,
    generations: [],
    ...overrides,
  };
}

export function buildTop(ownerId, overrides) {
  return {
    id: randomUUID(),
    ownerId,
    name: `陀螺 ${createUniqueId()}`,
    generation: 'X',
    partsText: '',
    photoKey: null,
    pinned: false,
    pinIndex: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildVenue({ lat, lng }, overrides) {
  return {
    id: createUniqueId(),
    name: `場地 ${createUniqueId()}`,
    lat,
    lng,
    status: 'ACTIVE',
    reviewCounts: { NORMAL: 0, CANT_FIND: 0, NOT_EXIST: 0 },
    photoKeys: [],
    createdAt: Date.now(),
    ...overrides,
  };
}

/** An OPEN battle. `participantIds` and `deadlineAt` follow `hostId`, `type` and `startAt`. */
export function buildBattle(venue, overrides) {
  const battle = {
    id: createUniqueId(),
    venueId: venue.id,
    venueName: venue.name,
    venueLat: venue.lat,
    venueLng: venue.lng,
    hostId: createUniqueId(),
    type: 'INSTANT',
    generation: 'X',
    startAt: Date.now(),
    maxPlayers: 4,
    ...overrides,
  };
  return { ...battle, ...getOpeningChanges(battle, Date.now()), ...overrides };
}

/** A `genStats` document. `id` and `winRate` follow the overridden fields. */
export function buildGenStats(overrides) {
  const stats = {
    playerId: createUniqueId(),
    generation: 'X',
    points: 20,
    wins: 1,
    losses: 0,
    streak: 1,
    bestStreak: 1,
    recentResults: [true],
    pointsTrend: [0, 20],
    nickname: createUniqueId(),
    avatarKey: null,
    county: 'LIE',
    playerCreatedAt: Date.now(),
    ...overrides,
  };
  return {
    id: `${stats.playerId}_${stats.generation}`,
    winRate: stats.wins / (stats.wins + stats.losses),
    ...stats,
  };
}
