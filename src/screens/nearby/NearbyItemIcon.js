import { Avatar } from '../../components/Avatar';
import { VenueMarker } from '../../components/VenueMarker';
import { hasOpenBattle } from './nearbyItems';

export function NearbyItemIcon({ item, size = 40 }) {
  if (item.kind === 'PLAYER') return <Avatar player={item} size={size} color={item.color} />;
  return <VenueMarker size={size} hasBattle={hasOpenBattle(item)} />;
}
