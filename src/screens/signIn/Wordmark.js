import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { colors, layout } from '../../theme';

const COLOR_FRINGES = [
  { color: colors.venue, translateX: -2 },
  { color: colors.accent, translateX: 2 },
];

export function Wordmark() {
  const { t } = useTranslation();
  const textProps = { variant: 'display', allowFontScaling: false, children: t('common.appName') };
  return (
    <View>
      {COLOR_FRINGES.map(({ color, translateX }) => (
        <Text
          key={color}
          aria-hidden
          color={color}
          style={[styles.wordmark, layout.overlay, { transform: [{ translateX }] }]}
          {...textProps}
        />
      ))}
      <Text role="heading" style={styles.wordmark} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontSize: 54, lineHeight: 66, letterSpacing: 6, paddingLeft: 6 },
});
