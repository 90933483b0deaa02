import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useIsPickingPhoto } from '../../../components/usePhotoPicker';
import { useAddVenuePhoto } from '../../../queries/useVenue';
import { VenuePhotoField } from './VenuePhotoField';

/** The caller holds `photo`, so that a swipe that closes the sheet does not discard it. */
export function AddPhotoSheet({ venueId, photo, onPhotoChange, onClose }) {
  const { t } = useTranslation();
  const addMutation = useAddVenuePhoto({ onSuccess: () => onPhotoChange(null) });
  const isPickingPhoto = useIsPickingPhoto();

  return (
    <Sheet title={t('venuePhotos.add')} message={t('venuePhotos.addMessage')} onClose={onClose}>
      <VenuePhotoField photo={photo} onChange={onPhotoChange} />
      <Button
        label={t('venuePhotos.submit')}
        isDisabled={!photo || isPickingPhoto}
        isBusy={addMutation.isPending}
        onPress={() => addMutation.mutate({ venueId, photo }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
