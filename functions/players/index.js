export { createPlayerProfile } from './createPlayerProfile.js';
export { setDiscoverable } from './setDiscoverable.js';
export { changeCounty } from './changeCounty.js';
export { updatePlayerProfile } from './updatePlayerProfile.js';
