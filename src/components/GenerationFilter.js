import { GENERATIONS } from '@gatuo/functions/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { generationColors, spacing } from '../theme';
import { Chip } from './Chip';

/** With `hasAllOption`, a `value` of null means every generation. `counts` is keyed by generation. */
export function GenerationFilter({ value, onChange, hasAllOption = false, counts }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);

  // The row overflows by about one chip on a small phone, so one of its ends shows any selection.
  const isInSecondHalf = GENERATIONS.indexOf(value) > GENERATIONS.length / 2;
  function scrollToSelection(animated) {
    if (isInSecondHalf) scrollViewRef.current.scrollToEnd({ animated });
    else scrollViewRef.current.scrollTo({ x: 0, animated });
  }
  const handleSelectionChange = useEffectEvent(() => scrollToSelection(true));
  useEffect(() => {
    handleSelectionChange();
  }, [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('common.generationFilter')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollToSelection(false)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {hasAllOption && (
        <Chip label={t('common.all')} isSelected={value === null} onPress={() => onChange(null)} />
      )}
      {GENERATIONS.map((generation) => (
        <Chip
          key={generation}
          label={t(`generations.${generation}`)}
          count={counts && (counts[generation] ?? 0)}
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
