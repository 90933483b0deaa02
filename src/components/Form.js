import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { colors, layout, spacing } from '../theme';
import { Button } from './Button';
import { Footer } from './Footer';
import { useIsPickingPhoto } from './usePhotoPicker';

/** Scrolling fields with a submit button; both the focused field and the button clear the keyboard. */
export function Form({
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  errorMessage,
  children,
}) {
  useAnnouncement(errorMessage);
  const insets = useSafeAreaInsets();
  const isPickingPhoto = useIsPickingPhoto();
  const [footerSize, onFooterLayout] = useLayoutSize();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(footerSize?.height ?? 0) + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={layout.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer note={errorMessage} noteColor={colors.danger} onLayout={onFooterLayout}>
          <Button
            label={submitLabel}
            isBusy={isSubmitting}
            isDisabled={isSubmitDisabled || isPickingPhoto}
            onPress={onSubmit}
            style={layout.fill}
          />
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
