import { profileSchema } from '@gatuo/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountyGrid } from '../../components/CountyGrid';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useOwnPlayer } from '../../queries/usePlayer';
import { useCreateProfile } from '../../queries/useProfile';
import { useSignOut } from '../../queries/useSignOut';
import { colors } from '../../theme';
import { AvatarField } from './AvatarField';
import { NicknameField, showNicknameRefusal } from './NicknameField';

function ProfileSetupForm() {
  const { t } = useTranslation();
  const createProfileMutation = useCreateProfile();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: { nickname: '', photo: null },
  });
  const county = useController({ control, name: 'county' });

  function saveProfile(profile) {
    createProfileMutation.mutate(profile, {
      onError: (error) => showNicknameRefusal(error, setError),
    });
  }

  return (
    <Form
      submitLabel={t('profile.submit')}
      isSubmitting={createProfileMutation.isPending}
      // The county grid is long, so its error is shown by the button, which is always visible.
      errorMessage={
        county.fieldState.error && t('validation.selection', { label: t('profile.county') })
      }
      onSubmit={handleSubmit(saveProfile)}
    >
      <Text color={colors.foregroundSecondary} align="center">
        {t('profile.setupMessage')}
      </Text>
      <AvatarField control={control} />
      <NicknameField control={control} />
      <Field label={t('profile.county')} note={t('profile.countyHint')}>
        <CountyGrid value={county.field.value} onChange={county.field.onChange} />
      </Field>
    </Form>
  );
}

/** Shows the form only once the server has confirmed that the account has no profile. */
export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const ownPlayer = useOwnPlayer();
  const signOutMutation = useSignOut();
  const needsProfile = ownPlayer.data === null;

  const header = (
    <ScreenHeader
      title={t(needsProfile ? 'profile.setupTitle' : 'common.appName')}
      hasBackButton={false}
      action={
        <IconButton
          icon="signOut"
          label={t('profile.switchAccount')}
          color={colors.foregroundSecondary}
          isDisabled={signOutMutation.isPending}
          onPress={() => signOutMutation.mutate()}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      {needsProfile ? (
        <ProfileSetupForm />
      ) : (
        <QueryState query={ownPlayer} skeleton={<ListSkeleton heroHeight={240} rowCount={3} />} />
      )}
    </Screen>
  );
}
