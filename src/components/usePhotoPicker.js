import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ClientReason } from '../lib/errors';
import { useServices } from '../services/ServicesContext';
import { ConfirmationSheet } from './ConfirmationSheet';

const PICK_PHOTO_MUTATION_KEY = ['pickPhoto'];

/** A photo that is still being resized would be missing from the submitted values. */
export function useIsPickingPhoto() {
  return useIsMutating({ mutationKey: PICK_PHOTO_MUTATION_KEY }) > 0;
}

/** Calls `onPicked({ key, uri })`. Render `permissionSheet`, which explains a denied permission. */
export function usePhotoPicker(onPicked) {
  const { t } = useTranslation();
  const { pickPhoto, openAppSettings } = useServices();
  const pickMutation = useMutation({
    mutationKey: PICK_PHOTO_MUTATION_KEY,
    mutationFn: (sourceName) => pickPhoto(sourceName),
    meta: { inlineReasons: [ClientReason.CAMERA_DENIED] },
    onSuccess: (photo) => photo && onPicked(photo),
  });

  const permissionSheet = pickMutation.error?.reason === ClientReason.CAMERA_DENIED && (
    <ConfirmationSheet
      title={t('photo.deniedTitle')}
      message={t('photo.deniedMessage')}
      confirmLabel={t('common.openSettings')}
      onConfirm={() => {
        pickMutation.reset();
        openAppSettings();
      }}
      onClose={pickMutation.reset}
    />
  );

  return {
    pickPhoto: pickMutation.mutate,
    busySourceName: pickMutation.isPending ? pickMutation.variables : null,
    permissionSheet,
  };
}
