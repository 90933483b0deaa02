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
