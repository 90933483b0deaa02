export const logoImage = require('./images/logo.webp');

export const googleLogoImage = require('./images/google-g.png');

export const generationImages = {
  WOOD: require('./images/top-wood.webp'),
  OLD: require('./images/top-old.webp'),
  METAL: require('./images/top-metal.webp'),
  BURST: require('./images/top-burst.webp'),
  X: require('./images/top-x.webp'),
};

export const mapPinImages = {
  venue: require('./images/map-venue.png'),
  venueWithBattle: require('./images/map-venue-battle.png'),
};

export const badgeImages = {
  FIRST_BATTLE: {
    earned: require('./images/badge-first-battle.webp'),
    locked: require('./images/badge-first-battle-locked.webp'),
  },
  TEN_WINS: {
    earned: require('./images/badge-ten-wins.webp'),
    locked: require('./images/badge-ten-wins-locked.webp'),
  },
  FIVE_WIN_STREAK: {
    earned: require('./images/badge-five-win-streak.webp'),
    locked: require('./images/badge-five-win-streak-locked.webp'),
  },
  ALL_GENERATIONS: {
    earned: require('./images/badge-all-generations.webp'),
    locked: require('./images/badge-all-generations-locked.webp'),
  },
  FIVE_VENUES_REVIEWED: {
    earned: require('./images/badge-five-venues-reviewed.webp'),
    locked: require('./images/badge-five-venues-reviewed-locked.webp'),
  },
};

/** The second top in the arena, in another colour where the generation has one. */
export const rivalImages = {
  ...generationImages,
  BURST: require('./images/top-burst-blue.webp'),
  X: require('./images/top-x-red.webp'),
};
