import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconLine } from '../../components/IconLine';
import { useDeleteAccount } from '../../queries/useDeleteAccount';
import { colors, layout } from '../../theme';

const ICONS_BY_DELETED_DATA = {
  profile: 'player',
  collection: 'grid',
  stats: 'trophy',
  battles: 'battle',
};

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const deleteAccountMutation = useDeleteAccount();
  return (
    <ConfirmationSheet
      isDestructive
      title={t('accountDeletion.title')}
      message={t('accountDeletion.message')}
      confirmLabel={t('accountDeletion.confirm')}
      isBusy={deleteAccountMutation.isPending}
      onConfirm={deleteAccountMutation.mutate}
      onClose={onClose}
    >
      <View style={layout.stack}>
        {Object.entries(ICONS_BY_DELETED_DATA).map(([name, icon]) => (
          <IconLine
            key={name}
            icon={icon}
            color={colors.danger}
            text={t(`accountDeletion.${name}`)}
          />
        ))}
      </View>
    </ConfirmationSheet>
  );
}
