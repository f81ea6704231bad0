import { copyFileSync, mkdtempSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import * as expoSqlite from 'expo-sqlite';

import { openDatabases } from './database';

let mockFolder;
let running;

jest.mock('expo-sqlite', () => ({
  __esModule: true,
  get defaultDatabaseDirectory() {
    return mockFolder;
  },
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
  importDatabaseFromAssetAsync: jest.fn(),
}));

const inFolder = (name) => join(mockFolder, name);

function bundle(assetId, version) {
  const asset = new Sqlite(inFolder(`asset${assetId}`));
  asset
    .exec(`CREATE TABLE edition AS SELECT '${version}' AS version; CREATE TABLE bulk AS SELECT zeroblob(100000)`)
    .close();
  return { assetId, version };
}

beforeEach(() => {
  mockFolder = mkdtempSync(join(tmpdir(), 'databases-'));
  jest.clearAllMocks();
  expoSqlite.openDatabaseAsync.mockImplementation(async (name) => {
    // Each opening stands for a new launch.
    running?.close();
    const database = (running = new Sqlite(inFolder(name)));
    return {
      getAllAsync: async (query, params) => database.prepare(query).all(params),
      runAsync: async (query, params) => database.prepare(query).run(params),
      execAsync: async (query) => database.exec(query),
    };
  });
  expoSqlite.deleteDatabaseAsync.mockImplementation(async (name) => rmSync(inFolder(name)));
  expoSqlite.importDatabaseFromAssetAsync.mockImplementation(async (name, { assetId }) =>
    copyFileSync(inFolder(`asset${assetId}`), inFolder(name)),
  );
});

afterEach(() => rmSync(mockFolder, { recursive: true }));

it('imports the content once, and again for a new edition, keeping what the learner stored', async () => {
  const first = bundle(1, 'first');
  await (await openDatabases(first)).exec('CREATE TABLE notes AS SELECT 1 AS kept');
  await openDatabases(first);
  expect(expoSqlite.importDatabaseFromAssetAsync).toHaveBeenCalledTimes(1);
  const sql = await openDatabases(bundle(2, 'second'));
  expect(await sql.all('SELECT kept, version FROM notes, edition')).toEqual([{ kept: 1, version: 'second' }]);
});

it('imports again after an import that was cut short', async () => {
  const content = bundle(1, 'first');
  await openDatabases(content);
  truncateSync(inFolder('content.db'), 40_960);
  const sql = await openDatabases(content);
  expect(await sql.all('SELECT length(hex(b)) AS size FROM (SELECT "zeroblob(100000)" AS b FROM bulk)')).toEqual([
    { size: 200_000 },
  ]);
});

it('says so when the content cannot be installed', async () => {
  await expect(openDatabases({ ...bundle(1, 'first'), version: 'other' })).rejects.toThrow('could not be installed');
});
