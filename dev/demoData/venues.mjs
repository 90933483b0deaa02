import { DAY_MS } from '@gatuo/functions/domain';

import { createVenue } from '../../functions/venues/index.js';
import { DEMO_PLAYERS } from './playerTable.mjs';

// Columns: key, name, lat, lng, NORMAL review count, CANT_FIND review count.
const VENUE_ROWS = [
  // Within 5 km of the default position.
  ['daan-park', '大安森林公園 露天音樂台', 25.0309, 121.5358, 12, 1],
  ['ntu-gym', '臺大綜合體育館 前廣場', 25.0217, 121.5353, 7, 0],
  ['guting', '古亭河濱 橋下廣場', 25.0186, 121.5208, 4, 3],
  ['youth-park', '青年公園 露天音樂台', 25.0228, 121.5055, 6, 0],
  ['memorial-hall', '國父紀念館 迴廊', 25.04, 121.5602, 15, 0],
  ['expo-park', '花博公園 圓山廣場', 25.07, 121.5205, 9, 1],

  // The rest of Taipei and New Taipei.
  ['tianmu', '天母運動公園', 25.1145, 121.5345, 4, 0],
  ['beitou', '北投公園 噴水池旁', 25.1368, 121.5048, 3, 1],
  ['dahu', '大湖公園 涼亭', 25.0819, 121.6045, 5, 0],
  ['nangang', '南港公園 入口廣場', 25.0442, 121.5913, 2, 0],
  ['banqiao', '板橋 新北市民廣場', 25.0128, 121.465, 11, 0],
  ['bitan', '碧潭 東岸廣場', 24.957, 121.537, 4, 1],

  // Other counties.
  ['taichung', '臺中市民廣場', 24.1496, 120.6637, 8, 0],
  ['kaohsiung', '高雄中央公園', 22.6246, 120.2995, 6, 0],
];

export const DEMO_VENUES_BY_KEY = Object.fromEntries(
  VENUE_ROWS.map(([key, name, lat, lng, normalCount, cantFindCount]) => [
    key,
    {
      id: `demo-venue-${key}`,
      name,
      lat,
      lng,
      reviewCounts: { NORMAL: normalCount, CANT_FIND: cantFindCount, NOT_EXIST: 0 },
    },
  ]),
);

/** The tallies start at zero; `seedVenueReviews` raises them to `reviewCounts`. */
export async function seedVenues({ db, nowMs }) {
  await Promise.all(
    Object.values(DEMO_VENUES_BY_KEY).map(({ id, name, lat, lng }, venueIndex) =>
      createVenue(
        { db, playerId: DEMO_PLAYERS.at(-1 - venueIndex).id, nowMs: nowMs - 50 * DAY_MS },
        { venueId: id, name, lat, lng, playerLat: lat, playerLng: lng, photoKey: null },
      ),
    ),
  );
}
