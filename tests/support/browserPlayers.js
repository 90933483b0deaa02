import { getDestination } from '../../functions/domain/index.js';
import { getButton, signInAsNewPlayer } from './browser.js';
import { createTestPlayer } from './testPlayers.js';

/** Signs in a new player 2 km from the discoverable player `other`, and opens the page of `other`. */
export async function openNearbyPlayer(page, other) {
  const player = await signInAsNewPlayer(page, {
    prepare: ({ position }) => other.call('searchNearby', getDestination(position, 2000, 0)),
  });
  await getButton(page, new RegExp(other.nickname)).click();
  return player;
}

export async function openNearbyPlayerMenu(page) {
  const other = await createTestPlayer({ isDiscoverable: true });
  const player = await openNearbyPlayer(page, other);
  await getButton(page, '更多選項').click();
  return { player, other };
}
