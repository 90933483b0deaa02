import { toTaiwanTime } from '@gatuo/functions/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Field } from '../../../components/Field';
import { OptionTile } from '../../../components/OptionTile';
import { Text } from '../../../components/Text';
import { formatDate, formatRelativeDay, formatWeekday } from '../../../lib/formatTime';
import { colors, spacing } from '../../../theme';
import { getStartTimeOptions } from './startTimeOptions';

const OPTION_WIDTH = 60;
const OPTION_GAP = spacing.xs + 2;

function OptionRow({ label, options, value, onChange, getTileProps }) {
  const scrollRef = useRef(null);
  const selectedIndex = options.indexOf(value);

  // Keeps the selection in view when another row changes this row's options.
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedIndex - 2) * (OPTION_WIDTH + OPTION_GAP) });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.options}
    >
      {options.map((option) => (
        <OptionTile
          key={option}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
          {...getTileProps(option)}
        />
      ))}
    </ScrollView>
  );
}

/** The app's own picker, in Taiwan time, so that the device's time zone never enters `value`. */
export function StartTimeField({ value, nowMs, onChange }) {
  const { t } = useTranslation();
  const { days, hours, minutes } = getStartTimeOptions(value, nowMs);
  const rowProps = { value, onChange };

  function getDayProps(option) {
    return {
      label:
        formatRelativeDay(option, nowMs) ??
        t('createBattle.weekday', { weekday: formatWeekday(option) }),
      accessibilityLabel: formatDate(option, nowMs),
      children: (
        <Text variant="subtitle" color={option === value ? colors.accent : colors.foreground}>
          {toTaiwanTime(option).date()}
        </Text>
      ),
    };
  }

  return (
    <Field label={t('createBattle.startTime')} note={t('createBattle.startTimeRange')}>
      <OptionRow
        {...rowProps}
        label={t('createBattle.day')}
        options={days}
        getTileProps={getDayProps}
      />
      <OptionRow
        {...rowProps}
        label={t('createBattle.hour')}
        options={hours}
        getTileProps={(option) => ({
          label: t('createBattle.hourOption', { hour: toTaiwanTime(option).format('HH') }),
        })}
      />
      <OptionRow
        {...rowProps}
        label={t('createBattle.minute')}
        options={minutes}
        getTileProps={(option) => ({
          label: t('createBattle.minuteOption', { minute: toTaiwanTime(option).format('mm') }),
        })}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gutter },
  options: { gap: OPTION_GAP, paddingHorizontal: spacing.gutter },
  option: { flexDirection: 'column-reverse', gap: 0, width: OPTION_WIDTH },
});
