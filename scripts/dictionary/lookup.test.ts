import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT } from './paths';

function lookUp(bytes) {
  const directory = mkdtempSync(join(tmpdir(), 'lookup-'));
  writeFileSync(join(directory, 'queries.txt'), bytes);
  const run = spawnSync('npm', ['--prefix', ROOT, 'run', '-s', 'lookup', '--', 'queries.txt'], {
    cwd: directory,
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return run;
}

test.each(['utf8', 'utf16le'])('answers each line of a Windows %s file, in order', (encoding) => {
  const { stdout } = lookUp(Buffer.from(`\ufeff猫\r\n\r\n${'a'.repeat(101)}\r\nnewspaper\r\n`, encoding));
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(lines.map(({ results }) => results[0]?.kanji[0])).toEqual(['猫', undefined, undefined, '新聞']);
  expect(lines[0].results).toHaveLength(10);
  expect(Object.keys(lines[0].results[0])).toEqual(['kanji', 'readings', 'glosses']);
  expect(lines[0].ms).toBeGreaterThan(0);
  expect(lines[2].error).toContain('100 characters');
});

test('names the cause for a file in Shift JIS', () => {
  expect(lookUp(Buffer.from([0x94, 0x4c]))).toMatchObject({ status: 1, stderr: expect.stringContaining('not UTF-8') });
});
