export { claimSession } from './claimSession.js';
export { endSession } from './endSession.js';
