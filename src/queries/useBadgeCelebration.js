import { useState } from 'react';

import { markBadgeCelebrated } from '../api/statsApi';
import { useIsOnline } from '../hooks/useIsOnline';
import { isConnectionError } from '../lib/errors';
import { useSession } from './SessionContext';
import { useOnlineMutation } from './useOnlineMutation';
import { useBadges } from './usePlayer';

const MAX_RETRY_COUNT = 3;

/** Returns the next badge to celebrate. The server records it, so it shows once on any device. */
export function useBadgeCelebration() {
  const badges = useBadges(useSession().playerId).data;
  const isOnline = useIsOnline();
  const [dismissedCodes, setDismissedCodes] = useState([]);
  const markCelebratedMutation = useOnlineMutation(markBadgeCelebrated, {
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isConnectionError(error),
  });

  const badge = badges?.find(
    ({ code, celebratedAt }) => !celebratedAt && !dismissedCodes.includes(code),
  );

  function dismissBadge() {
    setDismissedCodes([...dismissedCodes, badge.code]);
    markCelebratedMutation.mutate({ code: badge.code });
  }

  // Offline the dismissal could not be recorded, and the celebration would repeat.
  return { badge: isOnline ? badge : undefined, dismissBadge };
}
