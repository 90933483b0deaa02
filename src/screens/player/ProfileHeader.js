import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Caption, Text } from '../../components/Text';
import { countMatches } from '../../lib/countMatches';
import { joinDetails } from '../../lib/joinDetails';
import { colors, layout, spacing } from '../../theme';

export function ProfileHeader({ player, statsList, isOwn, action }) {
  const { t } = useTranslation();
  const matchCount = statsList && t('player.matchCount', { matchCount: countMatches(statsList) });
  return (
    <View style={styles.header}>
      <Avatar hasGlow player={player} size={60} isOwn={isOwn} />
      <View style={layout.fill}>
        <Text role="heading" variant="subtitle">
          {player.nickname}
        </Text>
        <View style={layout.tightRow}>
          <Icon name="location" size={14} color={colors.foregroundTertiary} />
          <Caption style={layout.shrink}>
            {joinDetails(t(`counties.${player.county}`), matchCount)}
          </Caption>
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.wideRow, ...layout.gutter, paddingTop: spacing.lg },
});
