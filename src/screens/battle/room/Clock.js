import { SECOND_MS } from '@gatuo/functions/domain';

import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatClock } from '../../../lib/formatDuration';

/** Counts down to `targetAt`, or up from it with `isElapsed`. Only this text renders each second. */
export function Clock({ targetAt, isElapsed = false, ...textProps }) {
  const nowMs = useNow(SECOND_MS);
  return (
    <Text role="timer" {...textProps}>
      {isElapsed
        ? formatClock(nowMs - targetAt).replace(/^00:/, '')
        : formatClock(targetAt - nowMs)}
    </Text>
  );
}
