import { HugeiconsIcon } from '@hugeicons/react-native';

import { colors } from '../theme';
import { ICONS } from './iconRegistry';

export function Icon({ name, size = 20, color = colors.foreground, strokeWidth = 1.75 }) {
  return <HugeiconsIcon icon={ICONS[name]} size={size} color={color} strokeWidth={strokeWidth} />;
}
