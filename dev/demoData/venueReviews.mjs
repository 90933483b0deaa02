import { DAY_MS, VERDICTS } from '@gatuo/functions/domain';

import { reviewVenue } from '../../functions/venues/index.js';
import { DEMO_PLAYERS, getDemoPlayerId } from './playerTable.mjs';
import { DEMO_VENUES_BY_KEY } from './venues.mjs';

const FEATURED_PLAYER_ID = getDemoPlayerId('xiaoyu');
// Which review of a venue is the featured player's: both NORMAL, and not written at the same time.
const FEATURED_REVIEW_INDEXES = { 'daan-park': 0, 'memorial-hall': 10 };
const REVIEWER_IDS = DEMO_PLAYERS.map(({ id }) => id).filter((id) => id !== FEATURED_PLAYER_ID);
// Venues are reviewed concurrently. The offset keeps their transactions on different players.
const REVIEWER_OFFSET_PER_VENUE = 4;

async function seedReviewsOfVenue({ db, nowMs }, venueKey, venueIndex) {
  const venue = DEMO_VENUES_BY_KEY[venueKey];
  const verdicts = VERDICTS.flatMap((verdict) => Array(venue.reviewCounts[verdict]).fill(verdict));
  const reviewerIds = verdicts.map(
    (_verdict, index) =>
      REVIEWER_IDS[(venueIndex * REVIEWER_OFFSET_PER_VENUE + index) % REVIEWER_IDS.length],
  );
  if (venueKey in FEATURED_REVIEW_INDEXES) {
    reviewerIds[FEATURED_REVIEW_INDEXES[venueKey]] = FEATURED_PLAYER_ID;
  }

  for (const [index, verdict] of verdicts.entries()) {
    await reviewVenue(
      { db, playerId: reviewerIds[index], nowMs: nowMs - (verdicts.length - index) * 2 * DAY_MS },
      { venueId: venue.id, verdict },
    );
  }
}

export async function seedVenueReviews(context) {
  await Promise.all(
    Object.keys(DEMO_VENUES_BY_KEY).map((venueKey, venueIndex) =>
      seedReviewsOfVenue(context, venueKey, venueIndex),
    ),
  );
}
