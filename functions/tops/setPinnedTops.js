import { DomainError, MAX_PINNED_TOPS, Reason } from '../domain/index.js';

/** Replaces the ordered pins and returns the stored `topIds`, which omit deleted tops. */
export async function setPinnedTops({ db, playerId }, { topIds }) {
  if (topIds.length > MAX_PINNED_TOPS) {
    throw new DomainError(
      Reason.PIN_LIMIT_REACHED,
      `topIds has ${topIds.length} entries, expected at most ${MAX_PINNED_TOPS}.`,
    );
  }
  const tops = db.collection('tops');
  const pinnedQuery = tops.where('ownerId', '==', playerId).where('pinned', '==', true);

  return db.runTransaction(async (transaction) => {
    const [pinnedTops, ...requestedTops] = await Promise.all([
      transaction.get(pinnedQuery),
      ...topIds.map((topId) => transaction.get(tops.doc(topId))),
    ]);
    const existingTops = requestedTops.filter((top) => top.exists);
    const foreignTop = existingTops.find((top) => top.get('ownerId') !== playerId);
    if (foreignTop) {
      throw new DomainError(Reason.NOT_OWNER, `${foreignTop.ref.path} belongs to another player.`);
    }

    pinnedTops.docs
      .filter(({ id }) => !topIds.includes(id))
      .forEach(({ ref }) => transaction.update(ref, { pinned: false, pinIndex: null }));
    existingTops.forEach(({ ref }, pinIndex) =>
      transaction.update(ref, { pinned: true, pinIndex }),
    );
    return { topIds: existingTops.map(({ id }) => id) };
  });
}
