import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { parseJmdict } from './jmdict';
import { writeSnapshot } from './snapshot';

const JMDICT_URL = 'https://www.edrdg.org/pub/Nihongo/JMdict_e.gz';

async function download(): Promise<Buffer> {
  const response = await fetch(JMDICT_URL);
  if (!response.ok) throw new Error(`the server answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Some browsers unpack a .gz file as they save it. */
function xmlOf(bytes: Buffer): Readable {
  const stream = Readable.from(bytes, { objectMode: false });
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  return (isGzip ? stream.pipe(createGunzip()) : stream).setEncoding('utf8');
}

/** Replaces the snapshot with a JMdict file's entries, or the download's. A failure leaves the snapshot as it was. */
export async function replaceSnapshot(
  file: string | null,
  directory: string,
): Promise<{ count: number; date: string }> {
  const { entries, date } = await (file ? readFile(file) : download())
    .then((bytes) => parseJmdict(xmlOf(bytes)))
    .catch((cause: Error) => {
      throw new Error(`Could not read JMdict from ${file ?? JMDICT_URL}: ${cause.message}. The snapshot is unchanged.`);
    });
  writeSnapshot({ entries, date, source: 'JMdict_e' }, directory);
  return { count: entries.length, date };
}
