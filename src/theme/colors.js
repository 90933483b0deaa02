export const colors = {
  background: '#05060A',
  surface: '#101218',
  surfaceRaised: '#1D202B',
  border: '#272B38',
  borderStrong: '#3A4052',
  foreground: '#F2F5F7',
  foregroundSecondary: '#A9B1C0',
  foregroundTertiary: '#8790A1',
  accent: '#19F08B',
  venue: '#FF3D9A',
  warning: '#FFC53D',
  danger: '#FF5C6C',
  transparent: 'transparent',
};

export const generationColors = {
  WOOD: '#E8B36A',
  OLD: '#A98BFF',
  METAL: '#C3CEDD',
  BURST: '#FF6B4A',
  X: '#2EE6FF',
};

export const medalColors = {
  gold: colors.warning,
  silver: generationColors.METAL,
  bronze: '#F0965A',
};

export const badgeColors = {
  FIRST_BATTLE: colors.accent,
  TEN_WINS: colors.warning,
  FIVE_WIN_STREAK: generationColors.BURST,
  ALL_GENERATIONS: generationColors.OLD,
  FIVE_VENUES_REVIEWED: colors.venue,
};

// The accent is reserved for the signed-in player's own avatar.
export const avatarColors = [...Object.values(generationColors), colors.venue];

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function applyOpacity(hexColor, opacity) {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${opacity})`;
}

/** Returns an opaque dark tint of `hexColor`, for fills that must hide what is behind them. */
export function createTint(hexColor, strength = 0.16) {
  const backgroundChannels = parseChannels(colors.background);
  const channels = parseChannels(hexColor).map((channel, index) =>
    Math.round(channel * strength + backgroundChannels[index] * (1 - strength)),
  );
  return `rgb(${channels.join(', ')})`;
}

export function createGlow(hexColor, blurRadius = 16) {
  return { boxShadow: `0 0 ${blurRadius}px ${applyOpacity(hexColor, 0.45)}` };
}
