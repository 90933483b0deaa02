import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ReportSheet } from './ReportSheet';

export function ReportPhotoButton({ photoKey }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="report" label={t('reports.titles.VENUE_PHOTO')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ReportSheet targetType="VENUE_PHOTO" targetId={photoKey} onClose={sheet.close} />
      )}
    </>
  );
}
