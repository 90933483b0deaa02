/** Each account has its own query client, so keys of "own" data need no player id. */
export const queryKeys = {
  session: (sessionId) => ['session', sessionId],
  account: () => ['account'],
  locationAccess: () => ['locationAccess'],
  nearby: () => ['nearby'],

  venue: (venueId) => ['venue', venueId],
  ownVenuePhotos: (venueId) => ['ownVenuePhotos', venueId],
  ownVenueReviews: (venueId) => ['ownVenueReviews', venueId],
  badgeReviews: () => ['badgeReviews'],

  battle: (battleId) => ['battle', battleId],
  participants: (battleId, participantIds) => ['participants', battleId, participantIds],
  venueBattles: (venueId) => ['venueBattles', venueId],
  activeBattles: () => ['activeBattles'],
  endedBattles: () => ['endedBattles'],
  receivedInvitations: () => ['receivedInvitations'],
  sentInvitations: (battleId) => ['sentInvitations', battleId],

  ownTops: () => ['ownTops'],
  playerTops: (playerId) => ['playerTops', playerId],
  collectionPreview: (playerId) => ['collectionPreview', playerId],

  player: (playerId) => ['player', playerId],
  stats: (playerId) => ['stats', playerId],
  badges: (playerId) => ['badges', playerId],
  blockedPlayers: (playerIds) => ['blockedPlayers', playerIds],
  matches: () => ['matches'],
  history: (playerId) => ['matches', 'history', playerId],
  headToHead: (opponentId) => ['matches', 'headToHead', opponentId],
  leaderboard: (scope, rowLimit) => ['leaderboard', scope, rowLimit],
  rank: (scope, playerId) => ['matches', 'rank', scope, playerId],
};
