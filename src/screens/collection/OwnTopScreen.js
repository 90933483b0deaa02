import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOwnTops } from '../../queries/useOwnTops';
import { layout } from '../../theme';
import { DeleteTopButton } from './DeleteTopButton';
import { usePinToggle } from './pins/usePinToggle';
import { TopDetails } from './TopDetails';

export function OwnTopScreen({ navigation, route }) {
  const { t } = useTranslation();
  const top = useOwnTops().data?.find(({ id }) => id === route.params.topId);
  const { togglePin, refusalSheet } = usePinToggle();

  if (!top) {
    return (
      <Screen header={<ScreenHeader title={t('top.title')} />}>
        <EmptyState icon="grid" title={t('top.missingTitle')} />
      </Screen>
    );
  }

  const deleteButton = <DeleteTopButton top={top} onDelete={navigation.goBack} />;
  return (
    <Screen header={<ScreenHeader title={t('top.title')} action={deleteButton} />}>
      <TopDetails top={top} />
      <Footer>
        <Button
          variant="secondary"
          icon="edit"
          label={t('top.edit')}
          onPress={() => navigation.navigate('TopForm', { top })}
          style={layout.fill}
        />
        <Button
          variant={top.pinned ? 'secondary' : 'primary'}
          icon={top.pinned ? 'unpin' : 'pin'}
          label={t(top.pinned ? 'pins.unpin' : 'pins.pin')}
          onPress={() => togglePin(top)}
          style={layout.fill}
        />
      </Footer>
      {refusalSheet}
    </Screen>
  );
}
