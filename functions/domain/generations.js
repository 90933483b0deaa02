export const GENERATIONS = Object.freeze(['WOOD', 'OLD', 'METAL', 'BURST', 'X']);

/**
 * Returns the generations that a player has played or owns a top of, main generation first: most
 * matches, then most tops, then newest. Both arguments map a generation to a count.
 */
export function rankGenerations({ matchCounts = {}, topCounts = {} }) {
  const getMatchCount = (generation) => matchCounts[generation] ?? 0;
  const getTopCount = (generation) => topCounts[generation] ?? 0;
  return GENERATIONS.filter(
    (generation) => getMatchCount(generation) + getTopCount(generation) > 0,
  ).sort(
    (first, second) =>
      getMatchCount(second) - getMatchCount(first) ||
      getTopCount(second) - getTopCount(first) ||
      GENERATIONS.indexOf(second) - GENERATIONS.indexOf(first),
  );
}
