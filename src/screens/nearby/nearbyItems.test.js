import { buildNearbyResult } from '../../testing/builders';
import { createNearbyItems } from './nearbyItems';

test('a generation filter keeps the players who have that generation', () => {
  expect(createNearbyItems(buildNearbyResult(), 'X').players).toHaveLength(1);
  expect(createNearbyItems(buildNearbyResult(), 'WOOD').players).toHaveLength(0);
});

test('a generation filter keeps a venue without its battles of other generations', () => {
  expect(createNearbyItems(buildNearbyResult(), 'WOOD').venues).toMatchObject([
    { id: 'venue-1', openBattles: [] },
  ]);
});
