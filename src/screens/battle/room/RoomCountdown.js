import { View } from 'react-native';

import { Caption } from '../../../components/Text';
import { colors, layout } from '../../../theme';
import { Clock } from './Clock';

export function RoomCountdown({ label, targetAt }) {
  return (
    <View style={layout.center}>
      <Caption color={colors.foregroundSecondary}>{label}</Caption>
      <Clock variant="display" allowFontScaling={false} targetAt={targetAt} />
    </View>
  );
}
