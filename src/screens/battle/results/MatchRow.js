import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { colors, layout } from '../../../theme';
import { useRoom } from '../room/RoomContext';

export function MatchRow({ match, matchNumber, trailing }) {
  const { t } = useTranslation();
  const { playerId, getPlayer } = useRoom();
  const winner = getPlayer(match.winnerId);
  return (
    <>
      <ListRow
        leading={
          <View style={layout.row}>
            <Text variant="label" color={colors.foregroundTertiary}>
              {matchNumber}
            </Text>
            <Avatar
              player={winner}
              size={34}
              color={winner.id === playerId ? colors.accent : undefined}
            />
          </View>
        }
        title={t('results.winner', { nickname: winner.nickname })}
        subtitle={t('history.versus', { nickname: getPlayer(match.loserId).nickname })}
        trailing={trailing}
      />
      <Divider />
    </>
  );
}
