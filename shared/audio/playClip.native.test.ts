import { Audio } from 'expo-av';

import { playClip } from './playClip';

jest.mock('@/generated/assets', () => ({ CLIPS: { 'a.m4a': () => 7 } }));
jest.mock('expo-av', () => {
  const sound = {
    setOnPlaybackStatusUpdate: jest.fn(),
    loadAsync: jest.fn(async () => {}),
    playAsync: jest.fn(async () => {}),
    unloadAsync: jest.fn(async () => {}),
  };
  return {
    PitchCorrectionQuality: { High: 2 },
    Audio: {
      Sound: function Sound() {
        return sound;
      },
      setAudioModeAsync: jest.fn(),
    },
  };
});

const sound = new Audio.Sound();
const events = { onFinish: jest.fn(), onFail: jest.fn(), onPaused: jest.fn() };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('plays through the silent switch, at speed, with its pitch kept', async () => {
  playClip('a.m4a', 0.75, events);
  await jest.runAllTimersAsync();
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentModeIOS: true });
  expect(sound.loadAsync).toHaveBeenCalledWith(7, expect.objectContaining({ rate: 0.75, shouldCorrectPitch: true }));
  sound.setOnPlaybackStatusUpdate.mock.calls[0][0]({ isLoaded: true, didJustFinish: true });
  expect([events.onFinish.mock.calls.length, events.onFail.mock.calls.length]).toEqual([1, 0]);
});

it('reports a pause by the system, but not the wait before it starts', async () => {
  playClip('a.m4a', 1, events);
  const [[report]] = sound.setOnPlaybackStatusUpdate.mock.calls;
  for (const isPlaying of [false, true, false]) report({ isLoaded: true, isPlaying });
  await jest.runAllTimersAsync();
  expect(events.onPaused.mock.calls).toEqual([[false], [true]]);
});

it('never starts a clip that was replaced while it loaded', async () => {
  playClip('a.m4a', 1, events).release();
  await jest.runAllTimersAsync();
  expect(sound.playAsync).not.toHaveBeenCalled();
  expect(sound.unloadAsync).toHaveBeenCalled();
});

it('gives up on a clip that never loads', async () => {
  sound.loadAsync.mockReturnValueOnce(new Promise(() => {}));
  playClip('a.m4a', 1, events);
  await jest.runAllTimersAsync();
  expect(events.onFail).toHaveBeenCalled();
});
