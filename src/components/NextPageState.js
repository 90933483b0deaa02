import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../lib/getErrorMessage';
import { layout, spacing } from '../theme';
import { Button } from './Button';
import { ListSkeleton } from './Skeleton';
import { Caption } from './Text';

/** The footer of a paged list. `nextPage` is `{ error, refetch }`, or null at the end. */
export function NextPageState({ nextPage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!nextPage) return null;
  if (isOnline && !nextPage.error) return <ListSkeleton rowCount={1} />;
  return (
    <View style={styles.footer}>
      <Caption align="center">
        {isOnline ? getErrorMessage(nextPage.error) : t('common.offlineMessage')}
      </Caption>
      {isOnline && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => nextPage.refetch()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...layout.stack, alignItems: 'center', padding: spacing.lg },
});
