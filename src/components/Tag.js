import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createTint, generationColors, radius } from '../theme';
import { Text } from './Text';

export function Tag({ label, color, style }) {
  return (
    <View style={[styles.tag, { backgroundColor: createTint(color, 0.18) }, style]}>
      <Text variant="tag" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function GenerationTag({ generation, style }) {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`generations.${generation}`)}
      color={generationColors[generation]}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: radius.tag },
});
