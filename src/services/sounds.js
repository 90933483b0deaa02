import { createAudioPlayer } from 'expo-audio';

const SOUND_FILES = {
  music: require('../assets/sounds/battle-loop.wav'),
  launch: require('../assets/sounds/launch.wav'),
  clash: require('../assets/sounds/clash.wav'),
  victory: require('../assets/sounds/victory.wav'),
};

/** Loads the sound `name`. The caller must `release` it, which also stops it. */
export function loadSound(name) {
  const player = createAudioPlayer(SOUND_FILES[name]);
  player.loop = name === 'music';
  return {
    async play() {
      // A player stays at the end of a sound that has finished.
      if (player.currentTime > 0) await player.seekTo(0);
      player.play();
    },
    release() {
      player.pause();
      player.remove();
    },
  };
}
