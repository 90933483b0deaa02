import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;

/** Polls `isSatisfied`, for the effects of a trigger. */
export async function waitUntil(isSatisfied) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs)
      throw new Error(`Not true within ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
