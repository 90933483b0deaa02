import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';

export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="outlined"
      icon="settings"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
