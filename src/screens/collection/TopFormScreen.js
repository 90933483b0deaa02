import { PARTS_TEXT_MAX_LENGTH, TOP_NAME_MAX_LENGTH, topSchema } from '@gatuo/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { GenerationField } from '../../components/GenerationField';
import { PhotoButtons } from '../../components/PhotoButtons';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { TopImage } from '../../components/TopImage';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useTopActions } from '../../queries/useTopActions';
import { generationColors, radius, spacing } from '../../theme';

function getDefaultValues(top) {
  if (!top) return { name: '', generation: 'X', partsText: '', photo: null };
  const { name, generation, partsText, photoKey } = top;
  return { name, generation, partsText, photo: photoKey && { key: photoKey } };
}

/** Edits `route.params.top`, or adds a top without it. */
export function TopFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const top = route.params?.top;
  const [newTopId] = useState(randomUUID);
  const { createTop, updateTop } = useTopActions();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(topSchema),
    defaultValues: getDefaultValues(top),
  });
  const { field: photo } = useController({ control, name: 'photo' });
  const { field: generation } = useController({ control, name: 'generation' });
  const { allowLeave, leaveSheet } = useLeaveGuard(formState.isDirty);

  const saveMutation = useMutation({
    mutationFn: (values) => (top ? updateTop(top, values) : createTop(newTopId, values)),
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });

  return (
    <Screen header={<ScreenHeader title={t(top ? 'top.editTitle' : 'top.addTitle')} />}>
      <Form
        submitLabel={t('common.save')}
        isSubmitting={saveMutation.isPending || saveMutation.isSuccess}
        onSubmit={handleSubmit((values) => saveMutation.mutate(values))}
      >
        <Card bracketColor={generationColors[generation.value]} style={styles.photoCard}>
          <TopImage
            top={{ ...top, generation: generation.value, photoKey: photo.value?.key }}
            photoUri={photo.value?.uri}
            style={styles.photo}
          />
          <PhotoButtons photo={photo.value} onChange={photo.onChange} />
        </Card>
        <TextField
          control={control}
          name="name"
          label={t('top.name')}
          placeholder={t('top.namePlaceholder')}
          maxLength={TOP_NAME_MAX_LENGTH}
          returnKeyType="done"
        />
        <GenerationField value={generation.value} onChange={generation.onChange} />
        <TextField
          multiline
          control={control}
          name="partsText"
          label={t('top.parts')}
          placeholder={t(`top.partsHints.${generation.value}`)}
          maxLength={PARTS_TEXT_MAX_LENGTH}
        />
      </Form>
      {leaveSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoCard: { alignItems: 'center', gap: spacing.md },
  photo: { width: 156, height: 156, borderRadius: radius.control },
});
