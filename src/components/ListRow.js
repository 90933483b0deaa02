import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../theme';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** A row of `leading`, two lines of text and `trailing`. `onPress` makes it a control. */
export function ListRow({
  leading,
  title,
  titleAccessory,
  subtitle,
  trailing,
  label = title,
  onPress,
  style,
}) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={layout.row}>
          <Text variant="label" numberOfLines={1} style={layout.shrink}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? <Caption numberOfLines={2}>{subtitle}</Caption> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wideRow, minHeight: 60, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
