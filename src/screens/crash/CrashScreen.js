import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { generationImages } from '../../assets/artwork';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors, layout } from '../../theme';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        image={generationImages.WOOD}
        color={colors.danger}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button icon="refresh" label={t('common.restart')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </SafeAreaView>
  );
}
