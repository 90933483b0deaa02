import { DAY_MS } from '@gatuo/functions/domain';

import { createPersistedStore } from './createPersistedStore';
import { getCurrentPlayerId } from './sessionStore';

// A started battle expires after one day, so an older draft can no longer be submitted.
const DRAFT_MAX_AGE_MS = 2 * DAY_MS;
const NO_MATCHES = [];

/** A draft is `{ battleId, hostId, matches, savedAt }`. Drafts outlast a sign-out. */
const useMatchDraftStore = createPersistedStore('matchDrafts', { drafts: [] });

/** The `{ winnerId, loserId }` results that the host has recorded and not yet submitted. */
export function useMatchDraft(battleId) {
  return useMatchDraftStore(
    ({ drafts }) => drafts.find((draft) => draft.battleId === battleId)?.matches ?? NO_MATCHES,
  );
}

/** An empty `matches` removes the draft. */
export function saveMatchDraft(battleId, matches) {
  const savedAt = Date.now();
  useMatchDraftStore.setState(({ drafts }) => {
    const otherDrafts = drafts.filter(
      (draft) => draft.battleId !== battleId && savedAt - draft.savedAt < DRAFT_MAX_AGE_MS,
    );
    const draft = { battleId, hostId: getCurrentPlayerId(), matches, savedAt };
    return { drafts: matches.length > 0 ? [...otherDrafts, draft] : otherDrafts };
  });
}

export function removeMatchDrafts(hostId) {
  useMatchDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.hostId !== hostId),
  }));
}
