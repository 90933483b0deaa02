import { COUNTY_CODES } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme';
import { OptionTile } from './OptionTile';

export function CountyGrid({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('profile.county')} style={layout.grid}>
      {COUNTY_CODES.map((county) => (
        <View key={county} style={[layout.gridCell, styles.cell]}>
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
  cell: { width: '25%' },
});
