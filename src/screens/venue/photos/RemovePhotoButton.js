import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../../components/DeleteButton';
import { useRemoveVenuePhoto } from '../../../queries/useVenue';

export function RemovePhotoButton({ photoKey }) {
  const { t } = useTranslation();
  const removeMutation = useRemoveVenuePhoto();
  return (
    <DeleteButton
      label={t('venuePhotos.remove')}
      title={t('venuePhotos.removeTitle')}
      message={t('venuePhotos.removeMessage')}
      confirmLabel={t('venuePhotos.removeConfirm')}
      isBusy={removeMutation.isPending}
      onConfirm={(closeSheet) => removeMutation.mutate({ photoKey }, { onSuccess: closeSheet })}
    />
  );
}
