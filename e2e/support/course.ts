import Sqlite from 'better-sqlite3';

import { CONTENT_DB } from '@/scripts/content/paths';

const database = new Sqlite(CONTENT_DB, { readonly: true });

/** A record of the built course, so that tests follow the content instead of repeating it. */
export const courseRecord = (table: string, id: string) =>
  JSON.parse(database.prepare(`SELECT data FROM ${table} WHERE id = ?`).pluck().get(id) as string);

export const strokesOf = (char: string): [number, number][][] =>
  courseRecord('strokes', char).strokes.map(({ points }: { points: number[][] }) => points);
