import { getMatchConfirmerId } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Caption } from '../../../components/Text';
import { colors, layout } from '../../../theme';
import { useRoom } from '../room/RoomContext';
import { MatchRow } from './MatchRow';

function getMatchStatus(match, { battle, playerId }) {
  if (match.state === 'DISPUTED')
    return { key: 'results.matchStates.DISPUTED', icon: 'warning', color: colors.danger };
  if (battle.state === 'DISPUTED')
    return { key: 'results.notScored', icon: 'close', color: colors.foregroundTertiary };
  const isConfirmer = getMatchConfirmerId(battle, match) === playerId;
  if (match.state === 'PENDING') {
    return {
      key: isConfirmer ? 'results.yourTurn' : 'results.matchStates.PENDING',
      icon: 'clock',
      color: isConfirmer ? colors.venue : colors.warning,
    };
  }
  const confirmedKey = isConfirmer ? 'results.confirmedByMe' : 'results.matchStates.CONFIRMED';
  return {
    key: match.confirmedBy ? confirmedKey : 'results.autoConfirmed',
    icon: 'check',
    color: colors.accent,
  };
}

/** The submitted results, each with its confirmation status. */
export function MatchList() {
  const { t } = useTranslation();
  const room = useRoom();
  return (
    <Section title={t('results.matches')}>
      {room.battle.matchResults.map((match, matchIndex) => {
        const { key, icon, color } = getMatchStatus(match, room);
        const status = (
          <View style={layout.tightRow}>
            <Icon name={icon} size={14} color={color} />
            <Caption color={color}>{t(key)}</Caption>
          </View>
        );
        return (
          <MatchRow key={match.id} match={match} matchNumber={matchIndex + 1} trailing={status} />
        );
      })}
    </Section>
  );
}
