import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SYNCED_TABLES } from '@/shared/learner/records';
import { changeSetting } from '@/shared/learner/settings';
import { openDevice, removeDevices } from '@/tests/sync/device';

import { REPAIR_AFTER_MS } from './fileStore';

const CLEAN = { state: 'synced', problems: [] };

let device, file;
const text = () => readFileSync(file, 'utf8');
const edit = (change) => writeFileSync(file, change(text()));

async function attemptsOfNewcomer() {
  const newcomer = await openDevice(device.path);
  expect(await newcomer.sync()).toEqual(CLEAN);
  return newcomer.rows('attempts');
}

beforeEach(async () => {
  device = await openDevice();
  file = join(device.path, 'river-attempts.json');
  await device.addAttempts(3);
  await device.sync();
});
afterEach(removeDevices);

test('there is one versioned file for each record type', () => {
  expect(readdirSync(device.path)).toEqual(SYNCED_TABLES.map((table) => `river-${table}.json`).sort());
  expect(JSON.parse(text())).toMatchObject({ version: 1, generation: 0, records: { length: 3 } });
});

test('only what changed is written', async () => {
  device.folder.written.length = 0;
  const changes = () => device.database.prepare('SELECT total_changes()').pluck().get();
  const before = changes();
  await device.sync();
  expect([device.folder.written, changes()]).toEqual([[], before]);
  for (const isOn of [true, false]) {
    await device.dispatch(changeSetting('english', isOn));
    await device.sync();
  }
  expect(device.folder.written).toEqual(['river-settings.json', 'river-settings.json']);
});

test.each([
  ['a byte-order mark', (json) => `\uFEFF${json}`],
  ['CRLF', (json) => json.replaceAll('\n', '\r\n')],
  ['indentation', (json) => JSON.stringify(JSON.parse(json), null, 2)],
])('%s changes nothing', async (_, change) => {
  edit(change);
  const saved = text();
  expect(await attemptsOfNewcomer()).toEqual(device.rows('attempts'));
  expect(text()).toBe(saved);
});

test.each([
  ['cut short', (json) => json.slice(0, -40), 'is cut short'],
  ['empty', () => '', 'is empty'],
  ['other JSON', () => 'null', 'edited header'],
  ['given a higher generation', (json) => json.replace('"generation":0', '"generation":9'), 'edited header'],
  ['of another type', (json) => json.replace('"attempts"', '"misses"'), 'edited header'],
  ['given a bad record', (json) => json.replace('"close"', '"nearly"'), 'has 1 invalid record'],
])('a file that is %s is named, left alone, and later rebuilt', async (_, change, cause) => {
  edit(change);
  const damaged = text();
  await device.addAttempts(1, 'b');
  expect((await device.sync()).problems).toEqual([expect.stringMatching(`^river-attempts.json .*${cause}`)]);
  expect(text()).toBe(damaged);

  device.clock.now += REPAIR_AFTER_MS;
  const aside = `damaged-${device.clock.now}-river-attempts.json`;
  expect((await device.sync()).problems).toEqual([expect.stringContaining(aside)]);
  expect(readFileSync(join(device.path, aside), 'utf8')).toBe(damaged);
  expect(await device.sync()).toEqual(CLEAN);
  expect(await attemptsOfNewcomer()).toHaveLength(4);
});

test.each([
  ['newer', () => edit((json) => json.replace('"version":1', '"version":2')), 'newer version'],
  ['oversized', () => truncateSync(file, 65 * 2 ** 20), 'larger than 64 MB'],
])('a file that is %s is never replaced, and the other tables still sync', async (_, spoil, cause) => {
  spoil();
  device.folder.written.length = 0;
  await device.addAttempts(1, 'b');
  await device.dispatch(changeSetting('english', true));
  await device.sync();
  device.clock.now += REPAIR_AFTER_MS;
  expect((await device.sync()).problems).toEqual([expect.stringContaining(cause)]);
  expect(device.folder.written).toEqual(['river-settings.json']);
  rmSync(file);
  await device.sync();
  expect(await attemptsOfNewcomer()).toHaveLength(4);
});

test('a file that arrives between the pull and the push is not overwritten', async () => {
  await device.remote.pull(null);
  writeFileSync(file, '{"version":2}');
  await device.remote.push([{ table: 'attempts', generation: 0, founders: ['a'], records: [] }]);
  expect(text()).toBe('{"version":2}');
});

test('the good records of a file with a bad one are merged', async () => {
  edit((json) => json.replace('"close"', '7'));
  const other = await openDevice(device.path);
  await other.sync();
  expect(other.rows('attempts')).toHaveLength(2);
});

test('a record deleted from a file comes back', async () => {
  edit((json) => json.replace(/\n\{.*,\n/, '\n'));
  expect(JSON.parse(text()).records).toHaveLength(2);
  await device.sync();
  expect(await attemptsOfNewcomer()).toHaveLength(3);
});

test('conflict copies are merged and removed, unknown fields kept, and other files left alone', async () => {
  const copy = JSON.parse(text());
  copy.records = [{ ...copy.records[0], id: 'z', exerciseId: 'from-book-3', mood: 'calm' }];
  writeFileSync(join(device.path, 'river-attempts 2.json'), JSON.stringify(copy));
  writeFileSync(join(device.path, 'settings.json'), 'mine');
  await device.sync();
  expect(readdirSync(device.path)).not.toContain('river-attempts 2.json');
  expect(readFileSync(join(device.path, 'settings.json'), 'utf8')).toBe('mine');
  expect(await attemptsOfNewcomer()).toContainEqual(copy.records[0]);
});
