import { COUNTY_CODES } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { OptionTile } from './OptionTile';

export function CountyGrid({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('profile.county')} style={styles.grid}>
      {COUNTY_CODES.map((county) => (
        <View key={county} style={styles.cell}>
          <OptionTile
            label={t(`counties.${county}`)}
            isSelected={county === value}
            onPress={() => onChange(county)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
});
