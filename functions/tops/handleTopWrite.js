import { refreshPlayerSummary } from '../players/refreshPlayerSummary.js';
import { reconcileTopPhoto } from './reconcileTopPhoto.js';

/** `before` is undefined for a create and `after` for a delete. */
export async function handleTopWrite({ db }, { id, before, after }) {
  const { ownerId } = after ?? before;
  if (before?.generation !== after?.generation) await refreshPlayerSummary({ db }, ownerId);
  if (before?.photoKey === after?.photoKey) return;
  for (const key of [after?.photoKey, before?.photoKey].filter(Boolean)) {
    await reconcileTopPhoto({ db }, { topId: id, key });
  }
}
