import type { Clip } from '../content/audioFiles';

/** The clips to make, each once however often it is said, and the files that nothing says any more. */
export function planClips(clips: Clip[], present: string[]): { missing: Clip[]; unused: string[] } {
  const wanted = new Map(clips.map((clip) => [clip.file, clip]));
  return {
    missing: [...wanted.values()].filter(({ file }) => !present.includes(file)),
    unused: present.filter((file) => file.endsWith('.m4a') && !wanted.has(file)),
  };
}
