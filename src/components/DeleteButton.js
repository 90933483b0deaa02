import { useDisclosure } from '../hooks/useDisclosure';
import { colors } from '../theme';
import { ConfirmationSheet } from './ConfirmationSheet';
import { IconButton } from './IconButton';

/** A delete icon that opens a `ConfirmationSheet` of `sheetProps`. `onConfirm` receives `closeSheet`. */
export function DeleteButton({ label, onConfirm, ...sheetProps }) {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="delete" color={colors.danger} label={label} onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          onConfirm={() => onConfirm(sheet.close)}
          onClose={sheet.close}
          {...sheetProps}
        />
      )}
    </>
  );
}
