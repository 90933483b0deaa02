/**
 * The main test login's battles. Columns: days ago, generation, opponent key, and the results in
 * order. The key "deleted" has no profile, and the last match of the last row is past the pair cap.
 */
export const FEATURED_BATTLE_ROWS = [
  [41, 'BURST', 'kiki', 'WLW'],
  [39, 'METAL', 'xiaohao', 'LLW'],
  [37, 'BURST', 'axiang', 'LWW'],
  [33, 'BURST', 'mantou', 'LWW'],
  [30, 'BURST', 'abo', 'WWW'],
  [29, 'X', 'fish', 'WWL'],
  [27, 'BURST', 'leishen', 'LLW'],
  [23, 'BURST', 'xiaohu', 'WLW'],
  [20, 'BURST', 'qingtian', 'LWL'],
  [18, 'X', 'qingtian', 'WL'],
  [16, 'BURST', 'xiaokai', 'WWL'],
  [15, 'METAL', 'leo', 'WL'],
  [13, 'BURST', 'shilin', 'WLW'],
  [11, 'X', 'leishen', 'LWW'],
  [9, 'BURST', 'mijiang', 'WWL'],
  [6, 'BURST', 'deleted', 'WLW'],
  [4, 'BURST', 'kiki', 'WWL'],
  [2, 'X', 'xiaokai', 'LW'],
  [1, 'BURST', 'qingtian', 'LWWW'],
];

/** Everyone else's battles. Columns: generation, region of the players, battle count. */
export const MEETUP_ROWS = [
  ['BURST', 'TAIPEI', 24],
  ['BURST', 'OTHER_COUNTIES', 20],
  ['X', 'TAIPEI', 13],
  ['X', 'OTHER_COUNTIES', 18],
  ['METAL', 'NATIONAL', 8],
  ['OLD', 'NATIONAL', 5],
  ['WOOD', 'NATIONAL', 4],
];
