export { addVenuePhoto } from './addVenuePhoto.js';
export { createVenue } from './createVenue.js';
export { removeVenuePhoto } from './removeVenuePhoto.js';
export { reviewVenue } from './reviewVenue.js';
