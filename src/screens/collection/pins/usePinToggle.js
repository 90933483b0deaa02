import { useCallback, useState } from 'react';

import { playTapHaptic, playWarningHaptic } from '../../../lib/haptics';
import { useTopActions } from '../../../queries/useTopActions';
import { ReplacePinSheet } from './ReplacePinSheet';

/** Returns a stable `togglePin(top)`. Render `refusalSheet`, which a fourth pin opens. */
export function usePinToggle() {
  const actions = useTopActions();
  const [refusedTop, setRefusedTop] = useState(null);

  const togglePin = useCallback(
    async (top) => {
      if (await actions.togglePin(top.id)) {
        playTapHaptic();
      } else {
        playWarningHaptic();
        setRefusedTop(top);
      }
    },
    [actions],
  );

  const refusalSheet = refusedTop && (
    <ReplacePinSheet top={refusedTop} onClose={() => setRefusedTop(null)} />
  );
  return { togglePin, refusalSheet };
}
