import { useTranslation } from 'react-i18next';

import { Tag } from '../../../components/Tag';
import { joinDetails } from '../../../lib/joinDetails';
import { colors } from '../../../theme';

export function formatPhotoStatus(t, { status, rejectionReason }) {
  if (status === 'APPROVED') return null;
  if (status === 'PENDING') return t('venuePhotos.pendingNote');
  return joinDetails(
    t('venuePhotos.rejected'),
    t(`venuePhotos.rejectionReasons.${rejectionReason}`),
  );
}

export function PhotoStatusTag({ photo, style }) {
  const { t } = useTranslation();
  const label = formatPhotoStatus(t, photo);
  if (!label) return null;
  return (
    <Tag
      label={label}
      color={photo.status === 'PENDING' ? colors.warning : colors.danger}
      style={style}
    />
  );
}
