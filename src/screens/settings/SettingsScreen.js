import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LinkRow, SettingsGroup, SwitchRow } from '../../components/SettingsGroup';
import { Caption } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOwnPlayer } from '../../queries/usePlayer';
import { useAccount, useSetDiscoverable } from '../../queries/useProfile';
import { useServices } from '../../services/ServicesContext';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { colors, layout } from '../../theme';
import { CountyRow } from './CountyRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

function DiscoverableRow() {
  const { t } = useTranslation();
  const account = useAccount().data;
  const setDiscoverableMutation = useSetDiscoverable();
  // A privacy switch shows what the server has stored, and moves only when that changes.
  return (
    <SwitchRow
      icon="radar"
      title={t('settings.discoverable')}
      hint={t(setDiscoverableMutation.isPending ? 'settings.saving' : 'settings.discoverableHint')}
      isOn={account?.isDiscoverable ?? false}
      isDisabled={!account || setDiscoverableMutation.isPending}
      onChange={(isDiscoverable) => setDiscoverableMutation.mutate({ isDiscoverable })}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const player = useOwnPlayer().data;
  const { isSoundEnabled, isMusicEnabled } = useSettingsStore();
  const signOutSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const openDocument = (documentName) => navigation.navigate('Legal', { documentName });

  return (
    <Screen hasBottomInset header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={layout.content}>
        {player && (
          <SettingsGroup title={t('settings.sections.profile')}>
            <LinkRow
              icon="player"
              title={t('settings.profile')}
              value={player.nickname}
              onPress={() => navigation.navigate('EditProfile', { player })}
            />
            <CountyRow player={player} />
          </SettingsGroup>
        )}
        <SettingsGroup title={t('settings.sections.audio')}>
          <SwitchRow
            icon="sound"
            title={t('settings.sound')}
            isOn={isSoundEnabled}
            onChange={(isOn) => updateSettings({ isSoundEnabled: isOn })}
          />
          <SwitchRow
            icon="music"
            title={t('settings.music')}
            isOn={isMusicEnabled}
            onChange={(isOn) => updateSettings({ isMusicEnabled: isOn })}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.sections.privacy')}>
          <DiscoverableRow />
          <LinkRow
            icon="block"
            title={t('blocking.listTitle')}
            onPress={() => navigation.navigate('BlockedPlayers')}
          />
          <LinkRow
            icon="shield"
            title={t('legal.privacy.title')}
            onPress={() => openDocument('privacy')}
          />
          <LinkRow
            icon="document"
            title={t('legal.rules.title')}
            onPress={() => openDocument('rules')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.sections.account')}>
          <LinkRow icon="signOut" title={t('signOut.action')} onPress={signOutSheet.open} />
          <LinkRow
            icon="delete"
            color={colors.danger}
            title={t('accountDeletion.action')}
            onPress={deleteSheet.open}
          />
        </SettingsGroup>
        <Caption align="center">{t('settings.version', { version: appVersion })}</Caption>
      </ScrollView>
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
      {deleteSheet.isOpen && <DeleteAccountSheet onClose={deleteSheet.close} />}
    </Screen>
  );
}
