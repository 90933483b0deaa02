import { StyleSheet, View } from 'react-native';

import { getInitial } from '../lib/getInitial';
import { getPlayerColor } from '../lib/getPlayerColor';
import { colors, createGlow, createTint, layout, radius } from '../theme';
import { Photo } from './Photo';
import { Text } from './Text';

/** `player` is `{ id, nickname, avatarKey, generations? }`. The initial shows until the photo has loaded. */
export function Avatar({
  player,
  photoUri,
  size = 40,
  isOwn = false,
  color = isOwn ? colors.accent : getPlayerColor(player),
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
