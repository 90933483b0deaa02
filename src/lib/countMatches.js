export function countMatches(statsList) {
  return statsList.reduce((matchCount, { wins, losses }) => matchCount + wins + losses, 0);
}
