import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ClientReason } from '../lib/errors';
import { useServices } from '../services/ServicesContext';
import { ConfirmationSheet } from './ConfirmationSheet';

export const PICK_PHOTO_MUTATION_KEY = ['pickPhoto'];

const DENIED_REASONS = [ClientReason.CAMERA_DENIED, ClientReason.LIBRARY_DENIED];

/** Calls `onPicked({ key, uri })`. Render `permissionSheet`, which explains a denied permission. */
export function usePhotoPicker(onPicked) {
  const { t } = useTranslation();
  const { pickPhoto, openAppSettings } = useServices();
  const picking = useMutation({
    mutationKey: PICK_PHOTO_MUTATION_KEY,
    mutationFn: (sourceName) => pickPhoto(sourceName),
    meta: { inlineReasons: DENIED_REASONS },
    onSuccess: (photo) => photo && onPicked(photo),
  });

  const reason = picking.error?.reason;
  const permissionSheet = DENIED_REASONS.includes(reason) && (
    <ConfirmationSheet
      title={t(`photo.deniedTitles.${reason}`)}
      message={t('photo.deniedMessage')}
      confirmLabel={t('common.openSettings')}
      onConfirm={() => {
        picking.reset();
        openAppSettings();
      }}
      onClose={picking.reset}
    />
  );

  return {
    pickPhoto: picking.mutate,
    busySourceName: picking.isPending ? picking.variables : null,
    permissionSheet,
  };
}
