import { readDocuments } from '@/lib/db/documents';
import { type Stamped, SYNCED_TABLES } from '@/shared/learner/records';
import type { Services } from '@/shared/learner/store';

import type { Era, SyncedTable } from '../types';
import { eraKey } from './merge';
import { breathe } from './slices';

/** How many records one turn of the write queue may read or write. */
export const ROWS_PER_TURN = 2000;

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

/**
 * Reads a page at a time, so that the learner's saves get their turn in between. Files keep this order, by id,
 * which is also the fastest for another device to insert.
 */
export async function readTable({ writes }: Services, table: SyncedTable): Promise<Stamped[]> {
  const records: Stamped[] = [];
  for (;;) {
    const after = records.at(-1)?.id ?? '';
    const page = await writes.transact((sql) =>
      readDocuments<Stamped>(sql, `(SELECT data FROM ${table} WHERE id > ? ORDER BY id LIMIT ?)`, 'true', [
        after,
        ROWS_PER_TURN,
      ]),
    );
    records.push(...page);
    if (page.length < ROWS_PER_TURN) return records;
    await breathe();
  }
}
