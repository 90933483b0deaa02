import { View } from 'react-native';

import { colors, layout } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** One point of a short explanatory list. */
export function IconLine({ icon, text, color = colors.accent }) {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="control" color={colors.foregroundSecondary} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}
