import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenNearbyItem() {
  const navigation = useNavigation();
  return useCallback(
    (item) =>
      item.kind === 'PLAYER'
        ? navigation.navigate('Player', { playerId: item.id })
        : navigation.navigate('Venue', { venueId: item.id }),
    [navigation],
  );
}
