const NEWEST_GENERATION = 'X';

/** The server orders `generations` by matches played, then by tops owned. */
export function getMainGeneration(player) {
  return player?.generations[0] ?? NEWEST_GENERATION;
}
