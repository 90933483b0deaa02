import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The action of an empty state that a battle would fill: it opens Nearby from any screen. */
export function FindBattleButton({ label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="radar"
      label={label ?? t('stats.findBattle')}
      onPress={() => navigation.popTo('Home', { screen: 'Nearby' })}
    />
  );
}
