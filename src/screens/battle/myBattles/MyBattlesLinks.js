import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { CountBadge } from '../../../components/CountBadge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Caption, Text } from '../../../components/Text';
import { joinDetails } from '../../../lib/joinDetails';
import { useBattleTasks } from '../../../queries/BattleTasksProvider';
import { colors, layout, sizes, spacing } from '../../../theme';

function useMyBattlesLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeBattles, taskCount } = useBattleTasks();
  const battleCount = activeBattles.length;
  const battleSummary = t(battleCount > 0 ? 'myBattles.activeSummary' : 'myBattles.idleSummary', {
    battleCount,
  });
  const summary = taskCount > 0 ? t('myBattles.taskCount', { taskCount }) : battleSummary;
  return {
    summary,
    count: taskCount || battleCount,
    color: taskCount > 0 ? colors.venue : colors.accent,
    linkProps: {
      label: joinDetails(t('myBattles.title'), summary),
      onPress: () => navigation.navigate('MyBattles'),
    },
  };
}

/** `isFloating` puts it over the top right corner of its parent. */
export function MyBattlesButton({ isFloating = false }) {
  const { count, color, linkProps } = useMyBattlesLink();
  return (
    <View style={isFloating && styles.floating}>
      <IconButton variant="outlined" icon="calendar" {...linkProps} />
      <CountBadge value={count} color={color} />
    </View>
  );
}

export function MyBattlesCard() {
  const { t } = useTranslation();
  const { summary, count, color, linkProps } = useMyBattlesLink();
  return (
    <Card {...linkProps} style={styles.card}>
      <Icon name="calendar" color={color} />
      <Text variant="label">{t('myBattles.title')}</Text>
      <Caption
        color={count > 0 ? color : colors.foregroundTertiary}
        align="right"
        style={layout.fill}
      >
        {summary}
      </Caption>
      <Icon name="forward" size={16} color={colors.foregroundTertiary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: spacing.md, right: spacing.gutter },
  card: {
    ...layout.row,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
  },
});
