import { REPORT_REASONS } from '@gatuo/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { OptionTile } from '../../components/OptionTile';
import { Sheet } from '../../components/Sheet';
import { useReportContent } from '../../queries/useSafety';
import { showToast } from '../../store/toastStore';
import { layout } from '../../theme';

/** `targetType` is 'PLAYER' or 'VENUE_PHOTO'. */
export function ReportSheet({ targetType, targetId, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const reportMutation = useReportContent();

  function handleSuccess() {
    onClose();
    showToast({ title: t('reports.sent') });
  }

  return (
    <Sheet
      title={t(`reports.titles.${targetType}`)}
      message={t('reports.message')}
      onClose={onClose}
    >
      <View role="radiogroup" style={layout.stack}>
        {REPORT_REASONS[targetType].map((option) => (
          <OptionTile
            key={option}
            label={t(`reports.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <Button
        label={t('reports.submit')}
        isDisabled={!reason}
        isBusy={reportMutation.isPending}
        onPress={() =>
          reportMutation.mutate({ targetType, targetId, reason }, { onSuccess: handleSuccess })
        }
      />
    </Sheet>
  );
}
