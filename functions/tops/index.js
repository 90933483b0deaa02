export { handleTopWrite } from './handleTopWrite.js';
export { setPinnedTops } from './setPinnedTops.js';
