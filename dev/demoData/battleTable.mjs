export const DEMO_BATTLE_ID_PREFIX = 'demo-battle-';

/** The first player is the host. A battle without `startHour` (Taiwan time) is instant. */
export const OPEN_BATTLES = [
  {
    id: 'demo-battle-daan-instant',
    venueKey: 'daan-park',
    generation: 'X',
    maxPlayers: 4,
    playerKeys: ['xiaokai', 'leishen', 'fish'],
    inviteeKey: 'xiaoyu',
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
    playerKeys: ['xiaohao', 'overtime', 'leo', 'xiaoyu'],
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

/**
 * Instant battles that left OPEN, oldest first. A match is [winner key, loser key]. Only the
 * completed one is scored, and it is not BURST, so the main test login's BURST streak stays at 2.
 */
export const PAST_BATTLES = [
  {
    id: 'demo-battle-expired',
    state: 'EXPIRED',
    hoursAgo: 120,
    venueKey: 'youth-park',
    generation: 'WOOD',
    maxPlayers: 4,
    playerKeys: ['abo', 'xiaoyu'],
  },
  {
    id: 'demo-battle-cancelled',
    state: 'CANCELLED',
    hoursAgo: 96,
    venueKey: 'guting',
    generation: 'METAL',
    maxPlayers: 4,
    playerKeys: ['xiaoyu', 'yonghe'],
  },
  {
    id: 'demo-battle-disputed',
    state: 'DISPUTED',
    hoursAgo: 72,
    venueKey: 'expo-park',
    generation: 'BURST',
    maxPlayers: 2,
    playerKeys: ['xiaoyu', 'axiang'],
    matches: [['xiaoyu', 'axiang']],
  },
  {
    id: 'demo-battle-completed',
    state: 'COMPLETED',
    hoursAgo: 5,
    venueKey: 'daan-park',
    generation: 'X',
    maxPlayers: 4,
    playerKeys: ['xiaoyu', 'fish', 'pudding'],
    matches: [
      ['xiaoyu', 'fish'],
      ['fish', 'pudding'],
      ['xiaoyu', 'pudding'],
    ],
  },
  {
    id: 'demo-battle-awaiting-confirm',
    state: 'AWAITING_CONFIRM',
    hoursAgo: 2,
    venueKey: 'ntu-gym',
    generation: 'BURST',
    maxPlayers: 2,
    playerKeys: ['kiki', 'xiaoyu'],
    matches: [['xiaoyu', 'kiki']],
  },
  {
    id: 'demo-battle-started',
    state: 'STARTED',
    hoursAgo: 0.25,
    venueKey: 'expo-park',
    generation: 'OLD',
    maxPlayers: 4,
    playerKeys: ['dragoon', 'mijiang', 'luzhou'],
  },
];
