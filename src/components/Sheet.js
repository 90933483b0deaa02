import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { registerOpenSheet } from '../store/sheetStore';
import { hideToast } from '../store/toastStore';
import { colors, layout, radius, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

function Backdrop(backdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.72}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

export function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/** Replaces the library's handle, whose accessibility texts are English. */
export function SheetHandle() {
  return <View style={styles.handle} />;
}

/** A modal bottom sheet. It opens when mounted and closes when unmounted. */
export function Sheet({ title, message, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const unmountedModalRef = useRef(null);

  useBackButton(onClose);

  useEffect(() => {
    unmountedModalRef.current = null;
    Keyboard.dismiss();
    hideToast();
    const modal = modalRef.current;
    modal.present();
    const unregisterSheet = registerOpenSheet();
    return () => {
      unmountedModalRef.current = modal;
      unregisterSheet();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + sizes.button}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The library also calls this after the closing animation of an unmounted sheet.
      onDismiss={() => !unmountedModalRef.current && onClose()}
      // The library still opens a sheet that was unmounted before its first layout.
      onChange={(snapIndex) => snapIndex >= 0 && unmountedModalRef.current?.forceClose()}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          // The library keeps an unmounted sheet's buttons on screen while it slides out.
          onStartShouldSetResponderCapture={() => unmountedModalRef.current !== null}
          style={[layout.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={layout.stack}>
            <View style={layout.row}>
              <Text role="heading" variant="subtitle" style={layout.fill}>
                {title}
              </Text>
              <IconButton
                icon="close"
                iconSize={20}
                color={colors.foregroundSecondary}
                label={t('common.close')}
                onPress={onClose}
                style={styles.closeButton}
              />
            </View>
            {message && <Text color={colors.foregroundSecondary}>{message}</Text>}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  closeButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
});
