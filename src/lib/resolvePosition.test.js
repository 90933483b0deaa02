import { TAIPEI } from '../testing/builders';
import { POSITION_TIMEOUT_MS, resolvePosition } from './resolvePosition';

jest.useFakeTimers();

function createStalledLocation(lastKnownPosition) {
  return {
    getCurrentPosition: () => new Promise(() => {}),
    getLastKnownPosition: async () => lastKnownPosition,
  };
}

test('a request that never settles falls back to the last known position', async () => {
  const result = resolvePosition(createStalledLocation(TAIPEI));
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);
  await expect(result).resolves.toEqual({ position: TAIPEI, isLastKnownPosition: true });
});

test('without a last known position it fails as POSITION_UNAVAILABLE', async () => {
  const result = resolvePosition(createStalledLocation(null));
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ reason: 'POSITION_UNAVAILABLE' });
});
