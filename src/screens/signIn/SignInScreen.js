import { ACCOUNT_DELETED } from '@gatuo/functions/domain';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { googleLogoImage } from '../../assets/artwork';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Glow } from '../../components/Glow';
import { Icon } from '../../components/Icon';
import { NoticeBar } from '../../components/NoticeBar';
import { Caption, Text } from '../../components/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSignIn } from '../../queries/useSignIn';
import { useSessionStore } from '../../store/sessionStore';
import { colors, layout, spacing } from '../../theme';
import { LegalLinks } from '../legal/LegalLinks';
import { SignInArtwork } from './SignInArtwork';
import { Wordmark } from './Wordmark';

const SUCCESS_NOTICE = { icon: 'check', color: colors.accent };
const WARNING_NOTICE = { icon: 'device', color: colors.warning };

export function SignInScreen() {
  const { t } = useTranslation();
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const { isPending, isActiveOnOtherDevice, signIn, revokeOtherSession, cancelSignIn } =
    useSignIn();
  const [artworkArea, onArtworkLayout] = useLayoutSize();

  return (
    <SafeAreaView style={styles.screen}>
      <View style={layout.overlay}>
        <Glow color={colors.venue} opacity={0.2} style={styles.cornerGlow} />
      </View>
      <View style={styles.artworkArea} onLayout={onArtworkLayout}>
        {artworkArea && (
          <SignInArtwork size={Math.min(artworkArea.width, artworkArea.height) - spacing.xl} />
        )}
      </View>

      <View style={styles.introduction}>
        <Wordmark />
        <Text variant="heading" align="center">
          {t('signIn.tagline')}
        </Text>
        <Text variant="control" color={colors.foregroundSecondary} align="center">
          {t('signIn.description')}
        </Text>
      </View>

      <View style={styles.actions}>
        {signOutReason && (
          <NoticeBar
            isRounded
            message={t(`signIn.notices.${signOutReason}`)}
            {...(signOutReason === ACCOUNT_DELETED ? SUCCESS_NOTICE : WARNING_NOTICE)}
          />
        )}
        <Button
          variant="light"
          label={t('signIn.google')}
          leading={<Image source={googleLogoImage} style={styles.googleLogo} />}
          isBusy={isPending}
          onPress={signIn}
        />
        <View style={styles.privacyNote}>
          <Icon name="shield" size={14} color={colors.foregroundTertiary} />
          <Caption style={layout.shrink}>{t('signIn.privacyNote')}</Caption>
        </View>
      </View>
      <LegalLinks />

      {isActiveOnOtherDevice && (
        <ConfirmationSheet
          title={t('signIn.otherDeviceTitle')}
          message={t('signIn.otherDeviceMessage')}
          confirmLabel={t('signIn.otherDeviceConfirm')}
          onConfirm={revokeOtherSession}
          onClose={cancelSignIn}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  cornerGlow: { top: '40%', left: '35%', right: '-65%' },
  artworkArea: { flex: 4, alignItems: 'center', justifyContent: 'flex-end', marginTop: spacing.lg },
  introduction: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  actions: { gap: spacing.md },
  googleLogo: { width: 20, height: 20 },
  privacyNote: { ...layout.tightRow, justifyContent: 'center' },
});
