/** Why the server refused a call. The app translates the reason and never shows the message. */
export const Reason = Object.freeze({
  UNAUTHENTICATED: 'UNAUTHENTICATED',
  SESSION_REVOKED: 'SESSION_REVOKED',
  PROFILE_REQUIRED: 'PROFILE_REQUIRED',
  PROFILE_EXISTS: 'PROFILE_EXISTS',
  INVALID_INPUT: 'INVALID_INPUT',
  NICKNAME_TAKEN: 'NICKNAME_TAKEN',
  RATE_LIMITED: 'RATE_LIMITED',
  PIN_LIMIT_REACHED: 'PIN_LIMIT_REACHED',
  NOT_OWNER: 'NOT_OWNER',
  MEDIA_NOT_FOUND: 'MEDIA_NOT_FOUND',
  MEDIA_IN_USE: 'MEDIA_IN_USE',
  PHOTO_TOO_LARGE: 'PHOTO_TOO_LARGE',
  INVALID_IMAGE: 'INVALID_IMAGE',
  IMAGE_TOO_MANY_PIXELS: 'IMAGE_TOO_MANY_PIXELS',
  VENUE_NOT_FOUND: 'VENUE_NOT_FOUND',
  VENUE_HIDDEN: 'VENUE_HIDDEN',
  VENUE_TOO_FAR: 'VENUE_TOO_FAR',
  VENUE_PHOTO_LIMIT_REACHED: 'VENUE_PHOTO_LIMIT_REACHED',
});

/** An expected refusal. `details` is sent to the caller beside `reason`. */
export class DomainError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.reason = reason;
    this.details = details;
  }
}
