import {
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
  defaultDatabaseDirectory,
} from 'expo-sqlite';

import type { Sql } from '../db/sql';
import { claimDatabases } from './databaseLock';

const LEARNER_FILE = 'learner.db';
const CONTENT_FILE = 'content.db';

/** Attaches the installed content if it is whole and current. An interrupted import leaves a file that is neither. */
async function attachContent(sql: Sql, version: string): Promise<boolean> {
  try {
    await sql.run('ATTACH ? AS content', [`${defaultDatabaseDirectory}/${CONTENT_FILE}`]);
    const [edition] = await sql.all<{ version: string }>('SELECT version FROM content.edition');
    if (edition?.version === version) return true;
  } catch {
    // Missing or damaged: it is imported afresh.
  }
  await sql.exec('DETACH content').catch(() => undefined);
  return false;
}

/** One connection: the learner's database, with the bundled content attached so that updates never touch it. */
export async function openDatabases(content: { assetId: number; version: string }): Promise<Sql> {
  await claimDatabases();
  const database = await openDatabaseAsync(LEARNER_FILE);
  const sql: Sql = {
    all: (query, params = []) => database.getAllAsync(query, params),
    run: async (query, params = []) => void (await database.runAsync(query, params)),
    exec: (query) => database.execAsync(query),
  };
  // A write-ahead log commits with one flush, and the web build can keep one only under an exclusive lock.
  await sql.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA main.journal_mode = WAL');
  if (await attachContent(sql, content.version)) return sql;
  // Whatever fails here, the check below decides, and words it for a learner.
  await deleteDatabaseAsync(CONTENT_FILE).catch(() => undefined);
  await importDatabaseFromAssetAsync(CONTENT_FILE, { assetId: content.assetId, forceOverwrite: true }).catch(
    () => undefined,
  );
  if (await attachContent(sql, content.version)) return sql;
  throw new Error('The course could not be installed. Free some storage space and try again.');
}
