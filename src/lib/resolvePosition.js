import pTimeout from 'p-timeout';

import { AppError, ClientReason } from './errors';

export const POSITION_TIMEOUT_MS = 10_000;

/** The system's request can stay pending indoors, so it gets a timeout. */
export async function getCurrentPosition(location, options) {
  try {
    return await pTimeout(location.getCurrentPosition(options), {
      milliseconds: POSITION_TIMEOUT_MS,
    });
  } catch (error) {
    throw new AppError(ClientReason.POSITION_UNAVAILABLE, `No position: ${error.message}`);
  }
}

/** Returns `{ position, isLastKnownPosition }`, preferring the current position. */
export async function resolvePosition(location) {
  try {
    return { position: await getCurrentPosition(location), isLastKnownPosition: false };
  } catch (error) {
    const position = await location.getLastKnownPosition();
    if (!position) throw error;
    return { position, isLastKnownPosition: true };
  }
}
