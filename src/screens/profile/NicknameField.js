import { NICKNAME_MAX_LENGTH, NICKNAME_MIN_LENGTH, Reason } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';

/** Shows a server refusal that concerns the nickname under its field. */
export function showNicknameRefusal({ reason }, setError) {
  if (reason === Reason.NICKNAME_TAKEN)
    setError('nickname', { type: reason }, { shouldFocus: true });
}

export function NicknameField({ control }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="nickname"
      label={t('profile.nickname')}
      placeholder={t('profile.nicknamePlaceholder')}
      hint={t('profile.nicknameHint')}
      minLength={NICKNAME_MIN_LENGTH}
      maxLength={NICKNAME_MAX_LENGTH}
      autoCapitalize="none"
      returnKeyType="done"
    />
  );
}
