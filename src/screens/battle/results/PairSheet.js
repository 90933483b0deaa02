import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { OptionTile } from '../../../components/OptionTile';
import { Sheet } from '../../../components/Sheet';
import { layout } from '../../../theme';

/** Chooses two of `players`. A new choice replaces the older of the two in `pairIds`. */
export function PairSheet({ players, pairIds, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('results.changePair')} message={t('results.pairMessage')} onClose={onClose}>
      <View style={layout.stack}>
        {players.map(({ id, nickname }) => (
          <OptionTile
            key={id}
            role="checkbox"
            label={nickname}
            isSelected={pairIds.includes(id)}
            onPress={() => onChange([pairIds[1] === id ? pairIds[0] : pairIds[1], id])}
          />
        ))}
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
