import { avatarColors, colors, generationColors } from '../theme';

/** The colour of the player's main generation. A leaderboard row has none, so its id decides. */
export function getPlayerColor({ id, generations }) {
  if (generations) return generationColors[generations[0]] ?? colors.foregroundSecondary;
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}
