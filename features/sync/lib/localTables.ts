import { readDocuments } from '@/lib/db/documents';
import { type Stamped, SYNCED_TABLES } from '@/shared/learner/records';
import type { Services } from '@/shared/learner/store';

import type { Era, SyncedTable } from '../types';
import { eraKey } from './merge';
import { breathe } from './slices';

const PAGE_LENGTH = 2000;

// Reads go through the write queue, since the one connection would otherwise show a save that is half done.

/** For each table, a value that changes whenever it does: every save gives its record a new, higher rowid. */
export async function revisionsOf({ writes }: Services, era: Era): Promise<Record<SyncedTable, string>> {
  const columns = SYNCED_TABLES.map((table) => `(SELECT ? || ':' || ifnull(max(rowid), 0) FROM ${table}) AS ${table}`);
  const [revisions] = await writes.transact((sql) =>
    sql.all<Record<SyncedTable, string>>(
      `SELECT ${columns.join(', ')}`,
      SYNCED_TABLES.map(() => eraKey(era)),
    ),
  );
  return revisions;
}

/** Reads a page at a time, so that the learner's saves get their turn in between. */
export async function readTable({ writes }: Services, table: SyncedTable): Promise<Stamped[]> {
  const records = new Map<string, Stamped>();
  let after = 0;
  for (;;) {
    const { last, page } = await writes.transact(async (sql) => {
      const [{ last }] = await sql.all<{ last: number | null }>(
        `SELECT max(row) AS last FROM (SELECT rowid AS row FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
        [after, PAGE_LENGTH],
      );
      return { last, page: await readDocuments<Stamped>(sql, table, 'rowid > ? AND rowid <= ?', [after, last ?? 0]) };
    });
    for (const record of page) records.set(record.id, record);
    if (last === null || page.length < PAGE_LENGTH) return [...records.values()];
    after = last;
    await breathe();
  }
}
