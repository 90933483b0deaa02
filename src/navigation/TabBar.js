import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { joinDetails } from '../lib/joinDetails';
import { useBattleTasks } from '../queries/BattleTasksProvider';
import { colors, createGlow, layout, radius, spacing } from '../theme';

const TAB_ICONS = { Nearby: 'radar', Collection: 'grid', Ranks: 'trophy', Me: 'player' };

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { taskCount } = useBattleTasks();

  function selectTab(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const isSelected = routeIndex === state.index;
        const color = isSelected ? colors.accent : colors.foregroundTertiary;
        const label = t(`tabs.${route.name}`);
        const badgeCount = route.name === 'Me' ? taskCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={joinDetails(label, badgeCount > 0 && t('myBattles.taskCount', { taskCount }))}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <View>
              <Icon name={TAB_ICONS[route.name]} size={24} color={color} />
              <CountBadge value={badgeCount} />
            </View>
            <Text variant="tag" color={color} style={!isSelected && styles.unselectedLabel}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { ...layout.center, flex: 1, gap: 3, minHeight: 56, paddingVertical: spacing.xs },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 36,
    height: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    ...createGlow(colors.accent, 10),
  },
  unselectedLabel: { fontWeight: '500' },
});
