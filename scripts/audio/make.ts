import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { type Clip, clipsOf } from '../content/audioFiles';
import { loadAnalyser } from '../content/morphemes';
import { AUDIO_FOLDER, CONTENT_FOLDER } from '../content/paths';
import { type Fault, formatFault } from '../content/records';
import { readSources } from '../content/sources';
import { planClips } from './plan';
import { type Pronunciation, readPronunciations } from './pronunciations';
import { speak } from './speak';
import { encode, fetchVoice, openDictionary } from './tools';

/** Inside the project, so that moving a finished clip into place is one atomic rename. */
const WORK_PREFIX = 'generated/audio-';

async function makeClips(clips: Clip[], pronunciations: Pronunciation[], jobs: number): Promise<Fault[]> {
  await fetchVoice();
  const work = await mkdtemp(WORK_PREFIX);
  const faults: Fault[] = [];
  try {
    const speaker = { pronunciations, dictionary: await openDictionary(work), analyser: await loadAnalyser() };
    const queue = clips.values();
    const worker = async (): Promise<void> => {
      for (const { file, ruby, place } of queue) {
        const folder = await mkdtemp(join(work, 'clip-'));
        const message = await speak(ruby, folder, speaker);
        if (message) faults.push({ ...place, message });
        else await rename(await encode(folder), join(AUDIO_FOLDER, file));
        await rm(folder, { recursive: true });
      }
    };
    await Promise.all(Array.from({ length: jobs }, worker));
  } finally {
    await rm(work, { recursive: true, maxRetries: 3 });
  }
  return faults;
}

function fail(lines: string[]): void {
  for (const line of lines) console.error(line);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { jobs: { type: 'string', default: String(availableParallelism()) } } });
  if (!/^[1-9]\d*$/.test(values.jobs)) return fail(['--jobs takes a whole number, 1 or more']);
  const malformed: Fault[] = [];
  const pronunciations = readPronunciations(malformed);
  if (malformed.length > 0) return fail(malformed.map(formatFault));

  await mkdir(AUDIO_FOLDER, { recursive: true });
  const { missing, unused } = planClips(clipsOf(readSources(CONTENT_FOLDER, [])), await readdir(AUDIO_FOLDER));
  for (const file of unused) await rm(join(AUDIO_FOLDER, file));
  console.log(`Deleted ${unused.length} unused clips; making ${missing.length}`);
  const faults = missing.length > 0 ? await makeClips(missing, pronunciations, Number(values.jobs)) : [];

  const files = await Promise.all((await readdir(AUDIO_FOLDER)).map((file) => stat(join(AUDIO_FOLDER, file))));
  const megabytes = files.reduce((sum, { size }) => sum + size, 0) / 1e6;
  console.log(`${files.length} clips, ${megabytes.toFixed(1)} MB; ${faults.length} failed`);
  if (faults.length > 0) fail(faults.map(formatFault).sort());
}

void main();
