export const TAIPEI = { lat: 25.033, lng: 121.53 };

export function buildNearbyResult() {
  return {
    center: TAIPEI,
    players: [
      {
        id: 'player-1',
        nickname: '晴天旋風',
        generations: ['BURST', 'X'],
        fuzzLat: 25.05,
        fuzzLng: 121.53,
        distanceBucket: 'FROM_1_TO_3_KM',
        bearingDegrees: 0,
      },
    ],
    venues: [
      {
        id: 'venue-1',
        name: '大安森林公園',
        lat: 25.033,
        lng: 121.56,
        distanceMeters: 3020,
        bearingDegrees: 90,
        reviewCounts: { NORMAL: 12, CANT_FIND: 0, NOT_EXIST: 0 },
        openBattles: [
          { id: 'battle-1', type: 'INSTANT', generation: 'X', participantCount: 3, maxPlayers: 4 },
        ],
      },
    ],
  };
}
