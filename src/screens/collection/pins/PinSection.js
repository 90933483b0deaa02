import { MAX_PINNED_TOPS } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinnedTops } from '../../../components/PinnedTops';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { getPinnedTops } from '../../../lib/tops';
import { layout } from '../../../theme';
import { TopRow } from '../TopRow';
import { ReorderPinsSheet } from './ReorderPinsSheet';

const MAX_CANDIDATE_COUNT = 20;

function ChoosePinSheet({ candidates, onChoose, onClose }) {
  const { t } = useTranslation();
  const hasMore = candidates.length > MAX_CANDIDATE_COUNT;

  function handlePress(top) {
    onClose();
    onChoose(top);
  }

  return (
    <Sheet
      title={t('pins.chooseTitle')}
      message={hasMore && t('pins.chooseMore')}
      onClose={onClose}
    >
      <View>
        {candidates.slice(0, MAX_CANDIDATE_COUNT).map((top) => (
          <TopRow key={top.id} top={top} onPress={() => handlePress(top)} />
        ))}
      </View>
    </Sheet>
  );
}

export function PinSection({ tops, onOpenTop, onTogglePin, onAddTop }) {
  const { t } = useTranslation();
  const reorderSheet = useDisclosure();
  const chooseSheet = useDisclosure();
  const pinnedTops = getPinnedTops(tops);
  const candidates = tops.filter((top) => !top.pinned);

  return (
    <Section
      title={t('pins.title')}
      note={t('pins.summary', { pinCount: pinnedTops.length, maxPinCount: MAX_PINNED_TOPS })}
      action={pinnedTops.length > 1 && { label: t('pins.reorder'), onPress: reorderSheet.open }}
      style={layout.gutter}
    >
      <PinnedTops
        tops={pinnedTops}
        onOpenTop={onOpenTop}
        onUnpin={onTogglePin}
        onEmptySlotPress={candidates.length > 0 ? chooseSheet.open : onAddTop}
      />
      {reorderSheet.isOpen && (
        <ReorderPinsSheet pinnedTops={pinnedTops} onClose={reorderSheet.close} />
      )}
      {chooseSheet.isOpen && (
        <ChoosePinSheet
          candidates={candidates}
          onChoose={onTogglePin}
          onClose={chooseSheet.close}
        />
      )}
    </Section>
  );
}
