import { GENERATIONS } from '@gatuo/functions/domain';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { generationImages } from '../assets/artwork';
import { generationColors, layout, spacing } from '../theme';
import { Field } from './Field';
import { OptionTile } from './OptionTile';

export function GenerationField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('top.generation')}>
      <View role="radiogroup" aria-label={t('top.generation')} style={styles.options}>
        {GENERATIONS.map((generation) => (
          <OptionTile
            key={generation}
            label={t(`generations.${generation}`)}
            color={generationColors[generation]}
            isSelected={generation === value}
            onPress={() => onChange(generation)}
            style={layout.fill}
          >
            <Image
              source={generationImages[generation]}
              style={[styles.image, generation !== value && styles.unselectedImage]}
            />
          </OptionTile>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.xs + 2 },
  image: { width: 38, height: 38 },
  unselectedImage: { opacity: 0.65 },
});
