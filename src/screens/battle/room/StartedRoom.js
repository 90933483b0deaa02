import { MAX_MATCHES_PER_BATTLE, MAX_PAIR_MATCHES_PER_DAY } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Footer } from '../../../components/Footer';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSubmitMatchResults } from '../../../queries/useBattleActions';
import { saveMatchDraft, useMatchDraft } from '../../../store/matchDraftStore';
import { layout } from '../../../theme';
import { ArenaStage } from '../arena/ArenaStage';
import { MatchRecorder } from '../results/MatchRecorder';
import { ParticipantGrid } from './ParticipantGrid';
import { RoomBody } from './RoomBody';
import { useRoom } from './RoomContext';

function getHostNote(t, matchCount) {
  if (matchCount === 0) return t('results.recordHint');
  if (matchCount >= MAX_MATCHES_PER_BATTLE)
    return t('results.limitNote', { maxMatchCount: MAX_MATCHES_PER_BATTLE });
  return (
    matchCount > MAX_PAIR_MATCHES_PER_DAY &&
    t('results.pairCapNote', { maxMatchCount: MAX_PAIR_MATCHES_PER_DAY })
  );
}

function HostRoom() {
  const { t } = useTranslation();
  const battleId = useRoom().battle.id;
  const submitResultsMutation = useSubmitMatchResults();
  const submitSheet = useDisclosure();
  const matches = useMatchDraft(battleId);
  const matchCount = matches.length;

  return (
    <>
      <RoomBody>
        <ArenaStage />
        <MatchRecorder
          matches={matches}
          onChange={(changedMatches) => saveMatchDraft(battleId, changedMatches)}
        />
      </RoomBody>
      <Footer note={getHostNote(t, matchCount)}>
        <Button
          label={t(matchCount > 0 ? 'results.submit' : 'results.submitEmpty', { matchCount })}
          isDisabled={matchCount === 0}
          onPress={submitSheet.open}
          style={layout.fill}
        />
      </Footer>
      {submitSheet.isOpen && (
        <ConfirmationSheet
          title={t('results.submitTitle')}
          message={t('results.submitMessage')}
          confirmLabel={t('results.submitConfirm')}
          isBusy={submitResultsMutation.isPending}
          onConfirm={() => submitResultsMutation.mutate({ battleId, matchResults: matches })}
          onClose={submitSheet.close}
        />
      )}
    </>
  );
}

export function StartedRoom() {
  const { t } = useTranslation();
  const { isHost, isParticipant } = useRoom();
  if (isHost) return <HostRoom />;
  return (
    <>
      <RoomBody>
        <ArenaStage />
        <ParticipantGrid />
      </RoomBody>
      <Footer note={t(isParticipant ? 'arena.participantNote' : 'arena.visitorNote')} />
    </>
  );
}
