import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { OptionTile } from '../../../components/OptionTile';
import { Sheet } from '../../../components/Sheet';
import { layout, spacing } from '../../../theme';
import { useRoom } from '../room/RoomContext';

/** Chooses two of `players`. A new choice replaces the older of the two in `pairIds`. */
export function PairSheet({ players, pairIds, onChange, onClose }) {
  const { t } = useTranslation();
  const { playerId } = useRoom();
  const selectPlayer = (id) => onChange([pairIds[1] === id ? pairIds[0] : pairIds[1], id]);
  return (
    <Sheet title={t('results.changePair')} message={t('results.pairMessage')} onClose={onClose}>
      <View style={layout.grid}>
        {players.map((player) => (
          <View key={player.id} style={layout.gridCell}>
            <OptionTile
              role="checkbox"
              label={player.nickname}
              isSelected={pairIds.includes(player.id)}
              onPress={() => selectPlayer(player.id)}
              style={styles.tile}
            >
              <Avatar player={player} isOwn={player.id === playerId} />
            </OptionTile>
          </View>
        ))}
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
