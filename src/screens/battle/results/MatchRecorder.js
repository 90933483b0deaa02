import { MAX_MATCHES_PER_BATTLE } from '@gatuo/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { playTapHaptic } from '../../../lib/haptics';
import { colors, layout, spacing } from '../../../theme';
import { useRoom } from '../room/RoomContext';
import { countResults } from './countResults';
import { MatchRow } from './MatchRow';
import { PairSheet } from './PairSheet';

function WinnerButton({ player, matches, onPress }) {
  const { t } = useTranslation();
  const { playerId } = useRoom();
  const winCount = countResults(matches, player.id).wins;
  return (
    <Card
      label={t('results.recordWin', { nickname: player.nickname })}
      accessibilityValue={{ text: t('results.winCount', { winCount }) }}
      isDisabled={matches.length >= MAX_MATCHES_PER_BATTLE}
      onPress={onPress}
      style={styles.winnerButton}
    >
      <Avatar player={player} size={48} isOwn={player.id === playerId} />
      <Text variant="label" numberOfLines={1} style={styles.nickname}>
        {player.nickname}
      </Text>
      <Text variant="control" color={winCount > 0 ? colors.accent : colors.foregroundTertiary}>
        {t('results.winCount', { winCount })}
      </Text>
    </Card>
  );
}

/** Lets the host append to and undo the draft `matches`. */
export function MatchRecorder({ matches, onChange }) {
  const { t } = useTranslation();
  const { battle, getPlayer } = useRoom();
  const { participantIds } = battle;
  const pairSheet = useDisclosure();
  const [pairIds, setPairIds] = useState(participantIds.slice(0, 2));

  function renderWinnerButton(winnerId, loserId) {
    function recordMatch() {
      playTapHaptic();
      onChange([...matches, { winnerId, loserId }]);
    }
    return <WinnerButton player={getPlayer(winnerId)} matches={matches} onPress={recordMatch} />;
  }

  function renderMatch(match, matchIndex) {
    const matchNumber = matchIndex + 1;
    const undoButton = (
      <IconButton
        icon="undo"
        color={colors.foregroundSecondary}
        label={t('results.undo', { matchNumber })}
        onPress={() => onChange(matches.filter((other) => other !== match))}
      />
    );
    return (
      <MatchRow key={matchIndex} match={match} matchNumber={matchNumber} trailing={undoButton} />
    );
  }

  return (
    <Section
      title={t('results.question', { matchNumber: matches.length + 1 })}
      action={
        participantIds.length > 2 && { label: t('results.changePair'), onPress: pairSheet.open }
      }
    >
      <View style={styles.pair}>
        {renderWinnerButton(pairIds[0], pairIds[1])}
        <Text aria-hidden variant="heading" color={colors.venue} style={styles.versus}>
          {t('results.versus')}
        </Text>
        {renderWinnerButton(pairIds[1], pairIds[0])}
      </View>
      {matches.map(renderMatch).reverse()}
      {pairSheet.isOpen && (
        <PairSheet
          players={participantIds.map(getPlayer)}
          pairIds={pairIds}
          onChange={setPairIds}
          onClose={pairSheet.close}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { ...layout.row, marginBottom: spacing.xs },
  winnerButton: { flex: 1, alignItems: 'center', gap: spacing.xs / 2 },
  nickname: { maxWidth: '100%', marginTop: spacing.xs },
  versus: { fontWeight: '800', transform: [{ rotate: '-9deg' }] },
});
