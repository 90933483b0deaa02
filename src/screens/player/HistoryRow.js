import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { GenerationTag } from '../../components/Tag';
import { Caption, Text } from '../../components/Text';
import { formatPointChange } from '../../lib/formatStats';
import { formatDateTime } from '../../lib/formatTime';
import { joinDetails } from '../../lib/joinDetails';
import { colors, layout } from '../../theme';
import { ResultMark } from './ResultMark';

export function HistoryRow({ match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { opponent, isWin, isScored, pointChange, generation, playedAt } = match;
  const title = t('history.versus', { nickname: opponent?.nickname ?? t('player.deleted') });
  const outcome = isScored ? formatPointChange(pointChange) : t('history.notScored');
  const playedTime = formatDateTime(playedAt);

  return (
    <ListRow
      label={joinDetails(
        t(isWin ? 'stats.win' : 'stats.loss'),
        title,
        t(`generations.${generation}`),
        playedTime,
        outcome,
      )}
      leading={<ResultMark isWin={isWin} size={36} />}
      title={title}
      titleAccessory={<GenerationTag generation={generation} />}
      subtitle={playedTime}
      trailing={
        isScored ? (
          <Text variant="heading" color={isWin ? colors.accent : colors.danger}>
            {outcome}
          </Text>
        ) : (
          <Caption>{outcome}</Caption>
        )
      }
      onPress={opponent && (() => navigation.push('Player', { playerId: opponent.id }))}
      style={layout.gutter}
    />
  );
}
