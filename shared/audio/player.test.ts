import { createPlayer } from './player';

function setUp() {
  const sounds = [];
  const onFailure = jest.fn();
  const player = createPlayer((file, rate, events) => {
    sounds.push({ file, rate, ...events, pause: jest.fn(), resume: jest.fn(), release: jest.fn() });
    return sounds.at(-1);
  }, onFailure);
  return { player, sounds, onFailure };
}

it('plays a run in order, once each, though a clip reports its end twice', () => {
  const { player, sounds } = setUp();
  player.play(['a', 'b'], 0.75);
  sounds[0].onFinish();
  sounds[0].onFinish();
  expect(player.current()).toEqual({ file: 'b', isPaused: false, isRun: true });
  sounds[1].onFinish();
  expect(player.current()).toBeNull();
  expect(sounds.map(({ file, rate }) => [file, rate])).toEqual([
    ['a', 0.75],
    ['b', 0.75],
  ]);
});

it('reports a clip that fails and goes on to the next', () => {
  const { player, sounds, onFailure } = setUp();
  player.play(['a', 'b'], 1);
  sounds[0].onFail();
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(player.current().file).toBe('b');
});

it('plays one sound at a time, and ignores the one that it replaced', () => {
  const { player, sounds, onFailure } = setUp();
  player.play(['a', 'b'], 1);
  player.play(['c'], 1);
  sounds[0].onFail();
  expect(sounds[0].release).toHaveBeenCalled();
  expect(onFailure).not.toHaveBeenCalled();
  expect(player.current()).toEqual({ file: 'c', isPaused: false, isRun: false });
});

it('pauses and resumes the same sound', () => {
  const { player, sounds } = setUp();
  player.play(['a'], 1);
  player.togglePause();
  expect(player.current().isPaused).toBe(true);
  player.togglePause();
  expect([sounds.length, sounds[0].pause.mock.calls.length, sounds[0].resume.mock.calls.length]).toEqual([1, 1, 1]);
});
