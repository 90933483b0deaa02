import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TopDetails } from './TopDetails';

/** Another player's top, read-only. */
export function PlayerTopScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen hasBottomInset header={<ScreenHeader title={t('top.title')} />}>
      <TopDetails top={route.params.top} />
    </Screen>
  );
}
