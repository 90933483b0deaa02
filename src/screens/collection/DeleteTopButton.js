import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTopActions } from '../../queries/useTopActions';
import { colors } from '../../theme';

export function DeleteTopButton({ top, onDelete }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { deleteTop } = useTopActions();

  function handleConfirm() {
    sheet.close();
    onDelete();
    deleteTop(top);
  }

  return (
    <>
      <IconButton
        icon="delete"
        color={colors.danger}
        label={t('top.delete')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('top.deleteTitle', { name: top.name })}
          message={t('top.deleteMessage')}
          confirmLabel={t('top.deleteConfirm')}
          onConfirm={handleConfirm}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
