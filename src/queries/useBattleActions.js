import { useQueryClient } from '@tanstack/react-query';

import * as battlesApi from '../api/battlesApi';
import { playTapHaptic } from '../lib/haptics';
import { saveMatchDraft } from '../store/matchDraftStore';
import { queryKeys } from './queryKeys';
import { useOnlineMutation } from './useOnlineMutation';

const BATTLE_REQUESTS = {
  JOIN: battlesApi.joinBattle,
  LEAVE: battlesApi.leaveBattle,
  START: battlesApi.startBattle,
  CANCEL: battlesApi.cancelBattle,
};

export function useCreateBattle() {
  const queryClient = useQueryClient();
  return useOnlineMutation(battlesApi.createBattle, {
    onSuccess: (battle) => {
      queryClient.setQueryData(queryKeys.battle(battle.id), battle);
      queryClient.invalidateQueries({ queryKey: queryKeys.nearby() });
    },
  });
}

/** `action` is 'JOIN', 'LEAVE', 'START' or 'CANCEL'. The room's listener shows the effect. */
export function useBattleAction(action, battleId) {
  return useOnlineMutation((firebase) => BATTLE_REQUESTS[action](firebase, { battleId }), {
    onSuccess: playTapHaptic,
  });
}

export function useSubmitMatchResults() {
  return useOnlineMutation(battlesApi.submitMatchResults, {
    onSuccess: (_output, { battleId }) => saveMatchDraft(battleId, []),
  });
}

export function useConfirmMatchResults(battleId) {
  // In sequence, because concurrent transactions on one battle would only wait for each other.
  return useOnlineMutation(async (firebase, matchResults) => {
    for (const { id } of matchResults) {
      await battlesApi.confirmMatchResult(firebase, { battleId, matchResultId: id });
    }
  });
}

export function useDisputeMatchResult() {
  return useOnlineMutation(battlesApi.disputeMatchResult);
}
