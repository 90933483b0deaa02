import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { NearbyRow } from './NearbyRow';

/** Lists the `items` that one marker has merged. */
export function NearbyGroupSheet({ items, onOpenItem, onClose }) {
  const { t } = useTranslation();

  function handlePress(item) {
    onClose();
    onOpenItem(item);
  }

  return (
    <Sheet title={t('nearby.groupTitle')} onClose={onClose}>
      <View>
        {items.map((item) => (
          <NearbyRow key={item.key} item={item} onPress={handlePress} />
        ))}
      </View>
    </Sheet>
  );
}
