export { createPlayerProfile } from './createPlayerProfile.js';
export { setDiscoverable } from './setDiscoverable.js';
