import { Children, Fragment } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors, layout, spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Field } from './Field';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** A card of `LinkRow`s and `SwitchRow`s. */
export function SettingsGroup({ title, children }) {
  const card = (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Field label={title}>{card}</Field> : card;
}

function Row({ icon, title, hint, color, children, ...touchableProps }) {
  return (
    <Touchable label={title} accessibilityHint={hint} style={styles.row} {...touchableProps}>
      <Icon name={icon} color={color ?? colors.foregroundSecondary} />
      <View style={styles.texts}>
        <Text variant="label" color={color} style={styles.title}>
          {title}
        </Text>
        {hint && <Caption>{hint}</Caption>}
      </View>
      {children}
    </Touchable>
  );
}

export function LinkRow({ value, isLocked = false, ...rowProps }) {
  return (
    <Row accessibilityValue={{ text: value }} {...rowProps}>
      {value && (
        <Text
          variant="control"
          color={colors.foregroundSecondary}
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      <Icon
        name={isLocked ? 'lock' : 'forward'}
        size={16}
        color={isLocked ? colors.warning : colors.foregroundTertiary}
      />
    </Row>
  );
}

/** The whole row is the switch, which gives it a large touch target and one accessibility element. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...rowProps}>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={colors.foreground}
          activeThumbColor={colors.foreground}
          ios_backgroundColor={colors.borderStrong}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 0 },
  row: { ...layout.wideRow, minHeight: 56, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: 2 },
  title: { fontWeight: '500' },
  value: { maxWidth: '38%' },
  switch: { pointerEvents: 'none' },
});
