export { blockPlayer, unblockPlayer } from './blockActions.js';
export { reportContent } from './reportContent.js';
