import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { colors, createTint, layout } from '../../theme';

export function ResultMark({ isWin, size }) {
  const { t } = useTranslation();
  const backgroundColor = isWin ? createTint(colors.accent, 0.2) : colors.surfaceRaised;
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Text
        variant={size < 30 ? 'tag' : 'label'}
        color={isWin ? colors.accent : colors.foregroundSecondary}
        allowFontScaling={false}
      >
        {t(isWin ? 'stats.win' : 'stats.loss')}
      </Text>
    </View>
  );
}
