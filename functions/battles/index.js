export { autoConfirmResults } from './autoConfirmResults.js';
export { cancelBattle, joinBattle, leaveBattle, startBattle } from './battleActions.js';
export { createBattle } from './createBattle.js';
export { expireBattles } from './expireBattles.js';
export { declineInvitation, invitePlayer } from './invitations.js';
export { listVenueBattles } from './listVenueBattles.js';
export { confirmMatchResult, disputeMatchResult } from './settleResults.js';
export { submitMatchResults } from './submitMatchResults.js';
