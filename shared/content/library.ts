import { byId } from '@/lib/collections';
import { readDocuments, readDocumentsById } from '@/lib/db/documents';
import type { SqlReader } from '@/lib/db/sql';

import type { AppendixTable, Book, Catalog, Chapter, ContentTables } from './types';

/** Read-only access to the bundled course. */
export interface Content extends Catalog {
  appendix: AppendixTable[];
  /** The records with these ids, in the order asked for. */
  getMany<Table extends keyof ContentTables>(table: Table, ids: string[]): Promise<ContentTables[Table][]>;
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

  const getMany: Content['getMany'] = async (table, ids) => {
    const found = byId(await readDocumentsById<ContentTables[typeof table]>(sql, table, ids));
    return ids.map((id) => {
      if (!found[id]) throw new Error(`The course has no "${id}" among its ${table}.`);
      return found[id];
    });
  };

  return {
    books: books.sort((a, b) => a.number - b.number),
    chapters: byId(chapters),
    appendix: appendix.sort((a, b) => a.number - b.number),
    known: { card, kanjiWriting, grammar },
    getMany,
    get: async (table, id) => (await getMany(table, [id]))[0],
  };
}
