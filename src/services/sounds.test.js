import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { loadSound } from './sounds';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

function getLastPlayer() {
  return createAudioPlayer.mock.results[0].value;
}

test('a silenced phone stays silent', () => {
  loadSound('music');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: false }),
  );
});

test('a finished effect plays again from its start', async () => {
  const sound = loadSound('clash');
  getLastPlayer().currentTime = 0.5;
  await sound.play();
  expect(getLastPlayer().seekTo).toHaveBeenCalledWith(0);
});

test('a sound that is released before it starts never plays', async () => {
  const sound = loadSound('music');
  const playing = sound.play();
  sound.release();
  await playing;
  expect(getLastPlayer().play).not.toHaveBeenCalled();
});
