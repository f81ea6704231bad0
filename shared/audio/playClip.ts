import { Audio, PitchCorrectionQuality } from 'expo-av';

import { CLIPS } from '@/generated/assets';

import type { PlaySound } from './player';

/** A clip that cannot load may never say so. */
const LOAD_TIMEOUT_MS = 5000;

/** The only use of expo-av. */
export const playClip: PlaySound = (file, rate, { onFinish, onFail, onPaused }) => {
  const sound = new Audio.Sound();
  const timeout = setTimeout(onFail, LOAD_TIMEOUT_MS);
  let hasStarted = false;
  sound.setOnPlaybackStatusUpdate((status) => {
    if (!status.isLoaded) return void (status.error && onFail());
    hasStarted ||= status.isPlaying;
    if (status.didJustFinish) onFinish();
    else if (hasStarted && !status.isBuffering) onPaused(!status.isPlaying);
  });

  async function load(): Promise<void> {
    const clip = CLIPS[file];
    if (!clip) throw new Error(`There is no clip ${file}.`);
    await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
    await sound.loadAsync(clip(), {
      rate,
      shouldCorrectPitch: true,
      pitchCorrectionQuality: PitchCorrectionQuality.High,
    });
  }

  // Commands wait for one another, since a sound refuses any that reach it while it loads.
  let commands: Promise<unknown> = load().catch(onFail);
  const enqueue = (command: () => Promise<unknown> | false): void => {
    commands = commands.then(command).catch(onFail);
  };

  let isReleased = false;
  enqueue(() => !isReleased && sound.playAsync().then(() => clearTimeout(timeout)));
  return {
    pause: () => enqueue(() => sound.pauseAsync()),
    resume: () => enqueue(() => sound.playAsync()),
    release() {
      isReleased = true;
      clearTimeout(timeout);
      enqueue(() => sound.unloadAsync());
    },
  };
};
