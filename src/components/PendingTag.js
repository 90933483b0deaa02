import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors } from '../theme';
import { Tag } from './Tag';

// An edit made online is sent within this delay, so the tag does not flash.
const APPEARANCE_DELAY_MS = 500;

export function PendingTag({ style }) {
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)} style={style}>
      <Tag label={t('collection.pending')} color={colors.warning} />
    </Animated.View>
  );
}
