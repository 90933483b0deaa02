import { GENERATIONS } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { generationColors, spacing } from '../theme';
import { Chip } from './Chip';

/** With `hasAllOption`, a `value` of null means every generation. `counts` is keyed by generation. */
export function GenerationFilter({ value, onChange, hasAllOption = false, counts }) {
  const { t } = useTranslation();

  function getLabel(generation) {
    const name = t(`generations.${generation}`);
    return counts ? `${name} ${counts[generation] ?? 0}` : name;
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('common.generationFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {hasAllOption && (
        <Chip label={t('common.all')} isSelected={value === null} onPress={() => onChange(null)} />
      )}
      {GENERATIONS.map((generation) => (
        <Chip
          key={generation}
          label={getLabel(generation)}
          color={generationColors[generation]}
          isSelected={value === generation}
          onPress={() => onChange(generation)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.gutter },
});
