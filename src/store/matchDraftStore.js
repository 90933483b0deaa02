import { DAY_MS } from '@gatuo/functions/domain';

import { createPersistedStore } from './createPersistedStore';

// A started battle expires after one day, so an older draft can no longer be submitted.
const DRAFT_MAX_AGE_MS = 2 * DAY_MS;
const NO_MATCHES = [];

const useMatchDraftStore = createPersistedStore('matchDrafts', { draftsByBattleId: {} });

/** The `{ winnerId, loserId }` results that the host has recorded and not yet submitted. */
export function useMatchDraft(battleId) {
  return useMatchDraftStore((state) => state.draftsByBattleId[battleId]?.matches ?? NO_MATCHES);
}

/** An empty `matches` removes the draft. */
export function saveMatchDraft(battleId, matches) {
  const nowMs = Date.now();
  const drafts = {
    ...useMatchDraftStore.getState().draftsByBattleId,
    [battleId]: { matches, savedAt: nowMs },
  };
  const keptEntries = Object.entries(drafts).filter(
    ([, draft]) => draft.matches.length > 0 && nowMs - draft.savedAt < DRAFT_MAX_AGE_MS,
  );
  useMatchDraftStore.setState({ draftsByBattleId: Object.fromEntries(keptEntries) });
}
