export { awardReviewBadge } from './awardReviewBadge.js';
export { markBadgeCelebrated } from './markBadgeCelebrated.js';
export { scoreBattle } from './scoreBattle.js';
