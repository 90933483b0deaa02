import {
  getDistanceMeters,
  MAX_VENUE_DISTANCE_METERS,
  VENUE_NAME_MAX_LENGTH,
  venueFormSchema,
} from '@gatuo/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useCreateVenue } from '../../queries/useCreateVenue';
import { useLocationAccess } from '../../queries/useLocationAccess';
import { useNearby } from '../../queries/useNearby';
import { showToast } from '../../store/toastStore';
import { VenuePhotoField } from '../venue/photos/VenuePhotoField';
import { DuplicateVenueSheet } from './DuplicateVenueSheet';
import { PositionField } from './PositionField';

const DEFAULT_VALUES = { name: '', photo: null, position: { source: 'GPS', pinPosition: null } };

/** Returns the translation key of what is wrong with the chosen position, or null. */
function getPositionErrorKey({ source, pinPosition }, { center, isPrecise }) {
  // An approximate position can be kilometres from where the player stands.
  if (source === 'GPS') return isPrecise ? null : 'addVenue.approximateLocation';
  if (!pinPosition) return 'addVenue.pinHint';
  return getDistanceMeters(center, pinPosition) > MAX_VENUE_DISTANCE_METERS
    ? 'errors.VENUE_TOO_FAR'
    : null;
}

export function AddVenueScreen({ navigation }) {
  const { t } = useTranslation();
  const [venueId] = useState(randomUUID);
  const center = useNearby({ isEnabled: false }).data?.center;
  const isPrecise = useLocationAccess().data?.isPrecise;
  const createVenueMutation = useCreateVenue();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(venueFormSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const { field: photo } = useController({ control, name: 'photo' });
  const { field: position } = useController({ control, name: 'position' });
  const { allowLeave, leaveSheet } = useLeaveGuard(formState.isDirty);
  const positionErrorKey = getPositionErrorKey(position.value, { center, isPrecise });

  function handleResult({ venue }) {
    if (!venue) return;
    showToast({ title: t('addVenue.created') });
    allowLeave();
    navigation.replace('Venue', { venueId });
  }

  function submitVenue(shouldAllowDuplicate) {
    return handleSubmit(({ name }) => {
      if (positionErrorKey) return;
      const { pinPosition } = position.value;
      createVenueMutation.mutate(
        { venueId, name, pinPosition, photo: photo.value, shouldAllowDuplicate },
        { onSuccess: handleResult },
      );
    })();
  }

  function openDuplicate(duplicateId) {
    createVenueMutation.reset();
    navigation.navigate('Venue', { venueId: duplicateId }, { pop: true });
  }

  return (
    <Screen header={<ScreenHeader title={t('addVenue.title')} />}>
      <Form
        submitLabel={t('addVenue.submit')}
        isSubmitting={createVenueMutation.isPending}
        errorMessage={formState.isSubmitted && positionErrorKey && t(positionErrorKey)}
        onSubmit={() => submitVenue(false)}
      >
        <TextField
          control={control}
          name="name"
          label={t('addVenue.name')}
          placeholder={t('addVenue.namePlaceholder')}
          maxLength={VENUE_NAME_MAX_LENGTH}
          returnKeyType="done"
        />
        <PositionField center={center} value={position.value} onChange={position.onChange} />
        <Field
          label={t('addVenue.photo')}
          note={t('addVenue.optional')}
          hint={t('venuePhotos.addMessage')}
        >
          <VenuePhotoField photo={photo.value} onChange={photo.onChange} />
        </Field>
      </Form>
      {createVenueMutation.data?.duplicates && (
        <DuplicateVenueSheet
          duplicates={createVenueMutation.data.duplicates}
          onOpenVenue={openDuplicate}
          onConfirm={() => submitVenue(true)}
          onClose={createVenueMutation.reset}
        />
      )}
      {leaveSheet}
    </Screen>
  );
}
