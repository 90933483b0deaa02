import { Platform } from 'react-native';

/** A link that opens the phone's own maps app at `{ lat, lng }`. */
export function createDirectionsUrl({ lat, lng }) {
  return Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`;
}
