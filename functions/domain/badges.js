import { object } from 'yup';
import { createEnumSchema } from './fieldSchemas.js';
import { GENERATIONS } from './generations.js';

export const REVIEW_BADGE_VENUE_COUNT = 5;

const BADGE_RULES = {
  FIRST_BATTLE: { target: 1, getCount: ({ statsList }) => statsList.length },
  TEN_WINS: {
    target: 10,
    getCount: ({ statsList }) => statsList.reduce((total, { wins }) => total + wins, 0),
  },
  FIVE_WIN_STREAK: {
    target: 5,
    getCount: ({ statsList }) => Math.max(0, ...statsList.map(({ bestStreak }) => bestStreak)),
  },
  ALL_GENERATIONS: { target: GENERATIONS.length, getCount: ({ statsList }) => statsList.length },
  FIVE_VENUES_REVIEWED: {
    target: REVIEW_BADGE_VENUE_COUNT,
    getCount: ({ reviewedVenueCount = 0 }) => reviewedVenueCount,
  },
};

/** In display order. */
export const BADGE_CODES = Object.freeze(Object.keys(BADGE_RULES));

/**
 * Returns `{ current, target }` by code, with `current` at most `target`. `activity` is
 * `{ statsList, reviewedVenueCount }`; `statsList` has one entry per generation played.
 */
export function getBadgeProgress(activity) {
  return Object.fromEntries(
    Object.entries(BADGE_RULES).map(([code, { target, getCount }]) => [
      code,
      { current: Math.min(target, getCount(activity)), target },
    ]),
  );
}

export function getEarnedBadgeCodes(activity) {
  const progress = getBadgeProgress(activity);
  return BADGE_CODES.filter((code) => progress[code].current === progress[code].target);
}

export const markBadgeCelebratedSchema = object({ code: createEnumSchema(BADGE_CODES) });
