export { createBattle } from './createBattle.js';
export { expireBattles } from './expireBattles.js';
export { declineInvitation, invitePlayer } from './invitations.js';
export { listVenueBattles } from './listVenueBattles.js';
export { cancelBattle, joinBattle, leaveBattle, startBattle } from './roomActions.js';
export { autoConfirmResults, confirmMatchResult, disputeMatchResult } from './settleResults.js';
export { submitMatchResults } from './submitMatchResults.js';
