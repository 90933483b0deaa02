import { DAY_MS, MAX_PINNED_TOPS } from '@gatuo/functions/domain';

import { uploadMedia } from '../../functions/media/uploadMedia.js';
import { refreshPlayerSummary } from '../../functions/players/refreshPlayerSummary.js';
import { DEMO_PLAYERS, getDemoPlayerId } from './playerTable.mjs';
import { createDeterministicUuid } from './random.mjs';
import { renderTopPhoto } from './topPhotos.mjs';
import { FEATURED_TOP_NAMES, TOPS_BY_GENERATION } from './topTable.mjs';

const FEATURED_PLAYER_ID = getDemoPlayerId('xiaoyu');
// Encoding dominates the seeding time, so only the first players in the table get photos.
const PHOTOGRAPHED_PLAYER_COUNT = 8;
const FEATURED_PHOTO_COUNT = 10;

function selectTops({ id, generations }, playerIndex) {
  if (id === FEATURED_PLAYER_ID) {
    const allTops = Object.values(TOPS_BY_GENERATION).flat();
    return FEATURED_TOP_NAMES.map((name) => allTops.find(({ fields }) => fields.name === name));
  }
  // A second top makes the first generation the main one.
  return [generations[0], ...generations].map((generation, topIndex) => {
    const candidates = TOPS_BY_GENERATION[generation];
    return candidates[(playerIndex + topIndex) % candidates.length];
  });
}

function getPhotoCount({ id }, playerIndex) {
  if (id === FEATURED_PLAYER_ID) return FEATURED_PHOTO_COUNT;
  return playerIndex < PHOTOGRAPHED_PLAYER_COUNT ? 2 : 0;
}

async function seedCollection({ db, nowMs }, player, playerIndex) {
  const playerId = player.id;
  const pinCount = MAX_PINNED_TOPS - (playerIndex % MAX_PINNED_TOPS);
  const tops = selectTops(player, playerIndex);
  const batch = db.batch();

  for (const [topIndex, { fields, photo }] of tops.entries()) {
    const hasPhoto = topIndex < getPhotoCount(player, playerIndex);
    const photoKey = hasPhoto ? createDeterministicUuid(`photo:${playerId}:${topIndex}`) : null;
    if (hasPhoto) {
      await uploadMedia(
        { db, playerId, nowMs },
        { key: photoKey, bytes: await renderTopPhoto(photo) },
      );
    }
    const pinned = topIndex < pinCount;
    // The pinned tops are the oldest, so that the grid does not begin by repeating them.
    const ageIndex = pinned ? tops.length + topIndex - pinCount : topIndex - pinCount;
    batch.set(db.doc(`tops/${createDeterministicUuid(`top:${playerId}:${topIndex}`)}`), {
      ownerId: playerId,
      ...fields,
      photoKey,
      pinned,
      pinIndex: pinned ? topIndex : null,
      createdAt: nowMs - (ageIndex + 1) * 4 * DAY_MS,
    });
  }
  await batch.commit();
  // The trigger does the same later, but the positions seeded next copy the generations.
  await refreshPlayerSummary({ db }, playerId);
}

export async function seedTops({ db, nowMs }) {
  await Promise.all(
    DEMO_PLAYERS.map((player, playerIndex) => seedCollection({ db, nowMs }, player, playerIndex)),
  );
}
