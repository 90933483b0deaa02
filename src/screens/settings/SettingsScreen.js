import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { layout } from '../../theme';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen() {
  const { t } = useTranslation();
  const signOutSheet = useDisclosure();
  return (
    <Screen hasBottomInset header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={layout.content}>
        <Button
          variant="secondary"
          icon="signOut"
          label={t('signOut.action')}
          onPress={signOutSheet.open}
        />
      </ScrollView>
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </Screen>
  );
}
