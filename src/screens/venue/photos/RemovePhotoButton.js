import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconButton } from '../../../components/IconButton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useRemoveVenuePhoto } from '../../../queries/useVenue';
import { colors } from '../../../theme';

export function RemovePhotoButton({ photoKey }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const removePhoto = useRemoveVenuePhoto();
  return (
    <>
      <IconButton
        icon="delete"
        color={colors.danger}
        label={t('venuePhotos.remove')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('venuePhotos.removeTitle')}
          message={t('venuePhotos.removeMessage')}
          confirmLabel={t('venuePhotos.removeConfirm')}
          isBusy={removePhoto.isPending}
          onConfirm={() => removePhoto.mutate({ photoKey }, { onSuccess: sheet.close })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
