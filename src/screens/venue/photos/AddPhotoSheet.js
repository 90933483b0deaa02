import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useAddVenuePhoto } from '../../../queries/useVenue';
import { VenuePhotoField } from './VenuePhotoField';

export function AddPhotoSheet({ venueId, onClose }) {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState(null);
  const addPhoto = useAddVenuePhoto();
  return (
    <Sheet title={t('venuePhotos.add')} message={t('venuePhotos.addMessage')} onClose={onClose}>
      <VenuePhotoField photo={photo} onChange={setPhoto} />
      <Button
        label={t('venuePhotos.submit')}
        isDisabled={!photo}
        isBusy={addPhoto.isPending}
        onPress={() => addPhoto.mutate({ venueId, photo }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
