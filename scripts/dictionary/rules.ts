import { readFileSync } from 'node:fs';

import type { InflectionRule } from '@/lib/japanese/deinflect';

import { RULES_FILE } from './paths';

interface Stem {
  name: string;
  pos: string;
  base: string;
  text: string;
}

type Table = string[][];

function parseTables(text: string): Table[] {
  return text
    .split(/\n\s*\n/)
    .map((block) => block.split('\n').filter((line) => line.trim() !== '' && !line.startsWith('#')))
    .filter((lines) => lines.length > 0)
    .map((lines) => {
      const table = lines.map((line) => line.split('|').map((cell) => cell.trim()));
      const uneven = table.findIndex((row) => row.length !== table[0].length);
      if (uneven >= 0) throw new Error(`Inflection rules: expected ${table[0].length} cells in "${lines[uneven]}"`);
      return table;
    });
}

function alternatives(cell: string): string[] {
  return (cell.match(/\S+/g) ?? []).map((text) => text.replace('∅', ''));
}

function stemsOf([header, ...rows]: Table): Stem[] {
  return rows.flatMap(([pos, base, ...cells]) =>
    cells.flatMap((cell, column) =>
      alternatives(cell).map((text) => ({ name: header[column + 2], pos, base: alternatives(base)[0], text })),
    ),
  );
}

function rulesOf([name, stemNames, endings, fromPos]: string[], stems: Stem[]): InflectionRule[] {
  return alternatives(stemNames).flatMap((stemName) => {
    const named = stems.filter((stem) => stem.name === stemName);
    if (named.length === 0) throw new Error(`Inflection rules: "${name}" uses the unknown stem "${stemName}"`);
    return alternatives(endings).flatMap((written) => {
      const [prefix, ending] = written.includes('〜') ? written.split('〜') : ['', written];
      return named.map(({ text, base, pos }) => ({
        name,
        prefix,
        suffix: text + ending,
        replace: base,
        fromPos,
        toPos: pos,
      }));
    });
  });
}

/** Pairs every ending in content/inflections.txt with every stem that takes it. */
export function readInflectionRules(): InflectionRule[] {
  const tables = parseTables(readFileSync(RULES_FILE, 'utf8'));
  const stems = tables.filter(([header]) => header[0] === 'class').flatMap(stemsOf);
  const forms = tables.filter(([header]) => header[0] === 'form').flatMap((table) => table.slice(1));
  return forms.flatMap((form) => rulesOf(form, stems));
}
