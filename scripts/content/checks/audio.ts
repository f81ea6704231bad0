import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { clipsOf } from '../audioFiles';
import type { Fault } from '../records';
import type { Sources } from '../sources';

export function checkAudio(sources: Sources, folder: string): Fault[] {
  const present = new Set(existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.m4a')) : []);
  const clips = clipsOf(sources);
  const wanted = new Set(clips.map(({ file }) => file));
  return [
    ...clips
      .filter(({ file }) => !present.has(file))
      .map(({ place }) => ({ ...place, message: 'audio is missing or stale: run npm run audio' })),
    ...[...present]
      .filter((file) => !wanted.has(file))
      .map((file) => ({ file: join(folder, file), line: 1, message: 'audio is unused: run npm run audio' })),
  ];
}
