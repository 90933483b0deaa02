export { awardReviewBadge } from './awardReviewBadge.js';
export { markBadgeCelebrated } from './markBadgeCelebrated.js';
export { readPlayerProgress } from './readPlayerProgress.js';
export { scoreBattle } from './scoreBattle.js';
