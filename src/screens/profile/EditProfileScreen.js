import { profileEditSchema } from '@gatuo/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form } from '../../components/Form';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useUpdateProfile } from '../../queries/useProfile';
import { showToast } from '../../store/toastStore';
import { AvatarField } from './AvatarField';
import { NicknameField, showNicknameRefusal } from './NicknameField';

export function EditProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { nickname, avatarKey } = route.params.player;
  const updateProfileMutation = useUpdateProfile();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(profileEditSchema),
    defaultValues: { nickname, photo: avatarKey && { key: avatarKey } },
  });
  const { allowLeave, leaveSheet } = useLeaveGuard(formState.isDirty);

  function handleSuccess() {
    showToast({ title: t('settings.profileSaved') });
    allowLeave();
    navigation.goBack();
  }

  function saveProfile(profile) {
    updateProfileMutation.mutate(profile, {
      onSuccess: handleSuccess,
      onError: (error) => showNicknameRefusal(error, setError),
    });
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.profile')} />}>
      <Form
        submitLabel={t('common.save')}
        isSubmitting={updateProfileMutation.isPending}
        onSubmit={handleSubmit(saveProfile)}
      >
        <AvatarField control={control} />
        <NicknameField control={control} />
      </Form>
      {leaveSheet}
    </Screen>
  );
}
