import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../functions/domain/index.js';
import { createUniqueId } from './testData.js';
import { buildVenueInput } from './testVenues.js';

const [battleId, venueId, playerId] = Array.from({ length: 3 }, createUniqueId);
const photoKey = randomUUID();

/** A well-formed input of each callable, with every field. Its ids name no document. */
export const INPUTS_BY_CALLABLE = {
  claimSession: { deviceId: createUniqueId(), shouldRevokeActiveSession: false },
  endSession: {},
  createPlayerProfile: { nickname: createUniqueId(), county: 'LIE', avatarKey: photoKey },
  setDiscoverable: { isDiscoverable: false },
  updatePlayerProfile: { nickname: createUniqueId(), avatarKey: photoKey },
  changeCounty: { county: 'LIE' },
  deletePlayerAccount: {},
  blockPlayer: { playerId },
  unblockPlayer: { playerId },
  reportContent: { targetType: 'PLAYER', targetId: playerId, reason: 'CHEATING' },
  searchNearby: { lat: -60, lng: 0 },
  setPinnedTops: { topIds: [createUniqueId()] },
  markBadgeCelebrated: { code: 'FIRST_BATTLE' },
  createVenue: buildVenueInput({ photoKey }),
  reviewVenue: { venueId, verdict: 'NORMAL' },
  addVenuePhoto: { venueId, photoKey },
  removeVenuePhoto: { photoKey },
  createBattle: {
    battleId,
    venueId,
    type: 'SCHEDULED',
    generation: 'X',
    maxPlayers: 2,
    startAt: Date.now() + HOUR_MS,
    previousBattleId: createUniqueId(),
  },
  listVenueBattles: { venueId },
  joinBattle: { battleId },
  leaveBattle: { battleId },
  startBattle: { battleId },
  cancelBattle: { battleId },
  submitMatchResults: { battleId, matchResults: [{ winnerId: playerId, loserId: 'opponent' }] },
  confirmMatchResult: { battleId, matchResultId: '0' },
  disputeMatchResult: { battleId, matchResultId: '0' },
  invitePlayer: { battleId, inviteeId: playerId },
  declineInvitation: { battleId },
};

export const OPTIONAL_FIELDS = [
  'claimSession.shouldRevokeActiveSession',
  'createPlayerProfile.avatarKey',
  'createVenue.photoKey',
  'createBattle.previousBattleId',
];
