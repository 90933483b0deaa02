import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { hydrateStores } from './createPersistedStore';
import { useMatchDraft } from './matchDraftStore';

test('a stored draft in format 1 opens', async () => {
  await AsyncStorage.setItem(
    'gatuo.matchDrafts',
    '{"state":{"drafts":[{"battleId":"battle-1","hostId":"a","matches":[{"winnerId":"a","loserId":"b"}],"savedAt":1799600000000}]},"version":1}',
  );
  await hydrateStores();
  const { result } = renderHook(() => useMatchDraft('battle-1'));
  expect(result.current).toEqual([{ winnerId: 'a', loserId: 'b' }]);
});
