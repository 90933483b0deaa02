import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatPlayerName } from '../../../lib/formatPlayerName';
import { colors, layout } from '../../../theme';
import { useRoom } from '../room/RoomContext';

export function MatchRow({ match, matchNumber, trailing }) {
  const { t } = useTranslation();
  const { playerId, getPlayer } = useRoom();
  const winner = getPlayer(match.winnerId);
  const loser = getPlayer(match.loserId);
  return (
    <>
      <ListRow
        leading={
          <View style={layout.row}>
            <Text variant="label" color={colors.foregroundTertiary}>
              {matchNumber}
            </Text>
            <Avatar player={winner} size={34} isOwn={winner.id === playerId} />
          </View>
        }
        title={t('results.winner', { nickname: winner.nickname })}
        subtitle={t('history.versus', {
          nickname: formatPlayerName(loser, loser.id === playerId),
        })}
        trailing={trailing}
      />
      <Divider />
    </>
  );
}
