/** The player's wins and losses among `matches`, including any past the pair cap. */
export function countResults(matches, playerId) {
  return {
    wins: matches.filter(({ winnerId }) => winnerId === playerId).length,
    losses: matches.filter(({ loserId }) => loserId === playerId).length,
  };
}
