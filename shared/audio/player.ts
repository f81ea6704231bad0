export interface Sound {
  pause(): void;
  resume(): void;
  release(): void;
}

export interface SoundEvents {
  onFinish(): void;
  onFail(): void;
  /** The system can pause and resume a sound too, as when headphones come out. */
  onPaused(isPaused: boolean): void;
}

export type PlaySound = (file: string, rate: number, events: SoundEvents) => Sound;

export interface Playback {
  file: string;
  isPaused: boolean;
  /** Whether it was started as a run of clips. */
  isRun: boolean;
}

export interface Player {
  /** Plays the files in turn, in place of whatever is playing. */
  play(files: string[], rate: number): void;
  togglePause(): void;
  stop(): void;
  current(): Playback | null;
  subscribe(listener: () => void): () => void;
}

/** One sound at a time. A clip that fails is reported and skipped. */
export function createPlayer(playSound: PlaySound, onFailure: () => void): Player {
  const listeners = new Set<() => void>();
  let playback: Playback | null = null;
  let sound: Sound | null = null;
  let turn = 0;

  function show(next: Playback | null): void {
    playback = next;
    listeners.forEach((listener) => listener());
  }

  function start([file, ...rest]: string[], rate: number, isRun: boolean): void {
    const ownTurn = ++turn;
    sound?.release();
    sound = null;
    show(file ? { file, isPaused: false, isRun } : null);
    if (!file) return;
    // A sound may report more than once, or after another has taken its place.
    const advance = (hasFailed: boolean): void => {
      if (turn !== ownTurn) return;
      if (hasFailed) onFailure();
      start(rest, rate, isRun);
    };
    sound = playSound(file, rate, {
      onFinish: () => advance(false),
      onFail: () => advance(true),
      onPaused(isPaused) {
        if (turn === ownTurn && playback?.isPaused !== isPaused) show({ file, isPaused, isRun });
      },
    });
  }

  return {
    play: (files, rate) => start(files, rate, files.length > 1),
    stop: () => start([], 1, false),
    togglePause() {
      if (!playback) return;
      if (playback.isPaused) sound?.resume();
      else sound?.pause();
      show({ ...playback, isPaused: !playback.isPaused });
    },
    current: () => playback,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
