import { StyleSheet, View } from 'react-native';

import { getInitial } from '../lib/getInitial';
import { avatarColors, createGlow, createTint, layout, radius } from '../theme';
import { Photo } from './Photo';
import { Text } from './Text';

function getAvatarColor(playerId) {
  const checksum = [...playerId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

/** `player` is `{ id, nickname, avatarKey }`. The initial shows until the photo has loaded. */
export function Avatar({
  player,
  photoUri,
  size = 40,
  color = getAvatarColor(player.id),
  hasGlow,
  style,
}) {
  const fontSize = Math.round(size * 0.42);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderColor: color, backgroundColor: createTint(color) },
        hasGlow && createGlow(color),
        style,
      ]}
    >
      <Text
        variant="heading"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitial(player.nickname)}
      </Text>
      {player.avatarKey && (
        <Photo
          isThumbnail
          photoKey={player.avatarKey}
          uri={photoUri}
          recyclingKey={player.avatarKey}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { ...layout.center, borderRadius: radius.pill, borderWidth: 1.5 },
  photo: { ...layout.overlay, borderRadius: radius.pill },
});
