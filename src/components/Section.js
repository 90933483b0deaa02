import { StyleSheet, View } from 'react-native';

import { colors, layout, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** A heading with a trailing `note` and an `action` (`{ label, onPress }`), above `children`. */
export function Section({ title, note, action, style, children }) {
  return (
    <View style={style}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={layout.fill}>
          {title}
        </Text>
        {note && <Caption>{note}</Caption>}
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Caption color={colors.foregroundSecondary}>{action.label}</Caption>
            <Icon name="forward" size={14} color={colors.foregroundSecondary} />
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.wideRow, minHeight: sizes.touchTarget },
  action: { ...layout.tightRow, gap: spacing.xs / 2, minHeight: sizes.touchTarget },
});
