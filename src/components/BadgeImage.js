import { Image } from 'expo-image';

import { badgeImages } from '../assets/artwork';

export function BadgeImage({ code, isEarned = true, size }) {
  const source = badgeImages[code][isEarned ? 'earned' : 'locked'];
  return <Image source={source} style={{ width: size, height: size }} />;
}
