export { searchNearby } from './searchNearby.js';
