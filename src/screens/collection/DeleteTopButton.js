import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../components/DeleteButton';
import { useTopActions } from '../../queries/useTopActions';

export function DeleteTopButton({ top, onDelete }) {
  const { t } = useTranslation();
  const { deleteTop } = useTopActions();

  function handleConfirm(closeSheet) {
    closeSheet();
    onDelete();
    deleteTop(top);
  }

  return (
    <DeleteButton
      label={t('top.delete')}
      title={t('top.deleteTitle', { name: top.name })}
      message={t('top.deleteMessage')}
      confirmLabel={t('top.deleteConfirm')}
      onConfirm={handleConfirm}
    />
  );
}
