import { NICKNAME_MAX_LENGTH, NICKNAME_MIN_LENGTH } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';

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
