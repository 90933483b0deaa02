import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <View style={layout.stack}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
