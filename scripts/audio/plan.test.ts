import { planClips } from './plan';

const clip = (file: string) => ({ file, ruby: 'はい。', place: { file: 'report.txt', line: 1 } });

test('makes each missing clip once and deletes only unused clips', () => {
  const clips = ['kept.m4a', 'new.m4a', 'new.m4a'].map(clip);
  expect(planClips(clips, ['kept.m4a', 'old.m4a', 'notes.txt'])).toEqual({
    missing: [clip('new.m4a')],
    unused: ['old.m4a'],
  });
});
