import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const SOUND_FILES = {
  music: require('../assets/sounds/battle-loop.wav'),
  launch: require('../assets/sounds/launch.wav'),
  clash: require('../assets/sounds/clash.wav'),
  victory: require('../assets/sounds/victory.wav'),
};

// Game audio: a silenced phone stays silent, and the player's own music keeps playing.
const AUDIO_MODE = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };

/** Loads the sound `name`. The caller must `release` it, which also stops it. */
export function loadSound(name) {
  const audioModeChange = setAudioModeAsync(AUDIO_MODE);
  const player = createAudioPlayer(SOUND_FILES[name]);
  player.loop = name === 'music';
  // Any call on a released player throws.
  let isReleased = false;

  return {
    async play() {
      await audioModeChange;
      // A player stays at the end of a sound that has finished.
      if (!isReleased && player.currentTime > 0) await player.seekTo(0);
      if (!isReleased) player.play();
    },
    release() {
      isReleased = true;
      player.pause();
      player.remove();
      player.release();
    },
  };
}
