import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { allIds, readReleasedIds } from './checks/identity';
import { releasedIdsFile } from './course';
import { CONTENT_FOLDER } from './paths';
import type { Place } from './records';
import { readSources, sentencesOf } from './sources';

const { values } = parseArgs({ options: { release: { type: 'boolean' } } });

function stamp(prefix: string, places: Place[]): void {
  for (const file of new Set(places.map((place) => place.file))) {
    const starts = new Set(places.filter((place) => place.file === file).map(({ line }) => line));
    const lines = readFileSync(file, 'utf8')
      .split('\n')
      .map((line, index) =>
        starts.has(index + 1) ? `id: ${prefix}-${randomBytes(4).toString('hex')}\n${line}` : line,
      );
    writeFileSync(file, lines.join('\n'));
  }
}

const unstamped = (records: { id?: string; at: () => Place }[]): Place[] =>
  records.filter(({ id }) => !id).map(({ at }) => at());

const { chapters } = readSources(CONTENT_FOLDER, []);
stamp('s', unstamped(chapters.flatMap(sentencesOf)));
stamp('x', unstamped(chapters.flatMap(({ exercises }) => exercises)));

if (values.release) {
  const file = releasedIdsFile(CONTENT_FOLDER);
  const current = allIds(readSources(CONTENT_FOLDER, [])).map(({ key }) => key);
  writeFileSync(file, [...new Set([...readReleasedIds(file), ...current])].sort().join('\n') + '\n');
}
