import { readFileSync } from 'node:fs';

export interface KanjidicEntry {
  literal: string;
  grade?: number;
  readings?: { ja_on?: string[]; ja_kun?: string[] };
  meanings?: { en?: string[] };
}

/** By path, since the package does not export its data file. */
export const readKanjidic = (): KanjidicEntry[] =>
  JSON.parse(readFileSync('node_modules/kanjidic2-json/KANJIS.json', 'utf8'));
