import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

/**
 * Asks before a screen with `hasChanges` is left by the header, a swipe or Android's back button.
 * Render `leaveSheet`, and call `allowLeave` before navigating away after a save.
 */
export function useLeaveGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const leaveSheet = blockedAction && (
    <ConfirmationSheet
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discardConfirm')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );

  function allowLeave() {
    isLeaveAllowedRef.current = true;
  }

  return { allowLeave, leaveSheet };
}
