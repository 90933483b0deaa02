import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { playSuccessHaptic } from '../../../lib/haptics';
import { useBadgeCelebration } from '../../../queries/useBadgeCelebration';
import { BadgeShowcase } from './BadgeShowcase';

/** Celebrates each newly earned badge, over whichever screen is open. */
export function BadgeCelebration() {
  const { t } = useTranslation();
  const { badge, dismissBadge } = useBadgeCelebration();
  const code = badge?.code;

  useEffect(() => {
    if (code) playSuccessHaptic();
  }, [code]);

  if (!code) return null;
  return (
    <Sheet key={code} title={t('badges.celebration')} onClose={dismissBadge}>
      <BadgeShowcase isEarned isUnlocking code={code} />
      <Button label={t('badges.accept')} onPress={dismissBadge} />
    </Sheet>
  );
}
