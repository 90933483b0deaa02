import { getMatchesAwaitingPlayer } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatTimeLeft } from '../../../lib/formatDuration';
import { joinDetails } from '../../../lib/joinDetails';
import { useConfirmMatchResults } from '../../../queries/useBattleActions';
import { layout } from '../../../theme';
import { countResults } from '../results/countResults';
import { DisputeSheet } from '../results/DisputeSheet';
import { MatchList } from '../results/MatchList';
import { RoomBody } from './RoomBody';
import { RoomCard } from './RoomCard';
import { useRoom } from './RoomContext';
import { RoomCountdown } from './RoomCountdown';
import { RoomMessage } from './RoomMessage';

function ConfirmationActions({ battle, matches }) {
  const { t } = useTranslation();
  const confirmMutation = useConfirmMatchResults(battle.id);
  const disputeSheet = useDisclosure();
  return (
    <Footer>
      <Button
        variant="danger"
        label={t('results.dispute')}
        isDisabled={confirmMutation.isPending}
        onPress={disputeSheet.open}
        style={layout.minorAction}
      />
      <Button
        label={t(matches.length > 1 ? 'results.confirmAll' : 'results.confirmOne', {
          matchCount: matches.length,
        })}
        isBusy={confirmMutation.isPending}
        onPress={() => confirmMutation.mutate(matches)}
        style={layout.majorAction}
      />
      {disputeSheet.isOpen && (
        <DisputeSheet battle={battle} matches={matches} onClose={disputeSheet.close} />
      )}
    </Footer>
  );
}

export function ConfirmationRoom() {
  const { t } = useTranslation();
  const { battle, playerId, nowMs } = useRoom();
  const ownMatches = getMatchesAwaitingPlayer(battle, playerId);
  return (
    <>
      <RoomBody>
        {/* Without the artwork, the results to confirm stay in view on a small phone. */}
        <RoomCard hasArtwork={ownMatches.length === 0}>
          {ownMatches.length > 0 ? (
            <RoomMessage
              title={t('results.ownRecord', countResults(battle.matchResults, playerId))}
              message={joinDetails(
                t('results.autoConfirmNote'),
                formatTimeLeft(battle.deadlineAt, nowMs),
              )}
            />
          ) : (
            <RoomCountdown label={t('room.untilAutoConfirm')} targetAt={battle.deadlineAt} />
          )}
        </RoomCard>
        <MatchList />
      </RoomBody>
      {ownMatches.length > 0 ? (
        <ConfirmationActions battle={battle} matches={ownMatches} />
      ) : (
        <Footer note={t('results.waitingNote')} />
      )}
    </>
  );
}
