import { byId } from '@/lib/collections';
import { readDocuments, readDocumentsById } from '@/lib/db/documents';
import type { SqlReader } from '@/lib/db/sql';

import type { AppendixTable, Book, Catalog, Chapter, ContentTables } from './types';

/** Read-only access to the bundled course. */
export interface Content extends Catalog {
  appendix: AppendixTable[];
  /** The records with these ids, in the order asked for. */
  getMany<Table extends keyof ContentTables>(table: Table, ids: string[]): Promise<ContentTables[Table][]>;
  /** The same at once, if they have all been read before. */
  peek<Table extends keyof ContentTables>(table: Table, ids: string[]): ContentTables[Table][] | undefined;
  get<Table extends keyof ContentTables>(table: Table, id: string): Promise<ContentTables[Table]>;
}

async function readIds(sql: SqlReader, query: string): Promise<Set<string>> {
  const [{ ids }] = await sql.all<{ ids: string }>(`SELECT json_group_array(id) AS ids FROM (${query})`);
  return new Set(JSON.parse(ids));
}

export async function openContent(sql: SqlReader): Promise<Content> {
  const [books, chapters, appendix, card, kanjiWriting, grammar] = await Promise.all([
    readDocuments<Book>(sql, 'books'),
    readDocuments<Chapter>(sql, 'chapters'),
    readDocuments<AppendixTable>(sql, 'appendix'),
    readIds(sql, 'SELECT id FROM cards'),
    readIds(sql, 'SELECT id FROM kanji WHERE id IN (SELECT id FROM strokes)'),
    readIds(sql, 'SELECT id FROM grammar_patterns'),
  ]);

  // The course never changes and is a few megabytes at most, so whatever has been read is kept.
  const kept = new Map<string, unknown>();
  const peek: Content['peek'] = (table, ids) => {
    const records = ids.map((id) => kept.get(`${table} ${id}`));
    return records.every(Boolean) ? (records as ContentTables[typeof table][]) : undefined;
  };

  const getMany: Content['getMany'] = async (table, ids) => {
    const unread = ids.filter((id) => !kept.has(`${table} ${id}`));
    const read = unread.length > 0 ? await readDocumentsById<{ id: string }>(sql, table, unread) : [];
    for (const record of read) kept.set(`${table} ${record.id}`, record);
    const records = peek(table, ids);
    if (!records) throw new Error(`The course's ${table} lack one of: ${unread.join(', ')}.`);
    return records;
  };

  return {
    books: books.sort((a, b) => a.number - b.number),
    chapters: byId(chapters),
    appendix: appendix.sort((a, b) => a.number - b.number),
    known: { card, kanjiWriting, grammar },
    peek,
    getMany,
    get: async (table, id) => (await getMany(table, [id]))[0],
  };
}
