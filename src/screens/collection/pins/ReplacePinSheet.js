import { MAX_PINNED_TOPS } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { playTapHaptic } from '../../../lib/haptics';
import { getPinnedTops } from '../../../lib/tops';
import { useOwnTops } from '../../../queries/useOwnTops';
import { useTopActions } from '../../../queries/useTopActions';
import { colors } from '../../../theme';
import { TopRow } from '../TopRow';

/** Refuses a fourth pin for `top`, and offers each pinned top's slot instead. */
export function ReplacePinSheet({ top, onClose }) {
  const { t } = useTranslation();
  const pinnedTops = getPinnedTops(useOwnTops().data);
  const { setPins } = useTopActions();

  function replacePin(replacedTop) {
    playTapHaptic();
    setPins(pinnedTops.map(({ id }) => (id === replacedTop.id ? top.id : id)));
    onClose();
  }

  return (
    <Sheet
      title={t('errors.PIN_LIMIT_REACHED')}
      message={t('pins.limitMessage', { maxPinCount: MAX_PINNED_TOPS, name: top.name })}
      onClose={onClose}
    >
      <View>
        {pinnedTops.map((pinnedTop) => (
          <TopRow
            key={pinnedTop.id}
            top={pinnedTop}
            label={t('pins.replaceLabel', { name: pinnedTop.name })}
            trailing={
              <Text variant="label" color={colors.accent}>
                {t('pins.replace')}
              </Text>
            }
            onPress={() => replacePin(pinnedTop)}
          />
        ))}
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
