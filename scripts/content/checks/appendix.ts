import type { Fault } from '../records';
import { type ChapterSource, patternsOf, type SectionSource, type Sources, type TableSource } from '../sources';
import { repeats } from './identity';

function checkShape({ columns, glyphs = [], taught, row, at }: SectionSource): Fault[] {
  const faults: Fault[] = [];
  if (!taught && row.length === 0) faults.push({ ...at(), message: 'a section needs rows' });
  if (taught && columns.length !== 2) faults.push({ ...at('taught'), message: 'taught patterns fill two columns' });
  for (const name of glyphs.filter((other) => !columns.includes(other))) {
    faults.push({ ...at('glyphs'), message: `there is no column "${name}"` });
  }
  row.forEach(({ length }, nth) => {
    if (length !== columns.length) {
      faults.push({ ...at('row', nth), message: `expected ${columns.length} cells, found ${length}` });
    }
  });
  return faults;
}

const variantsOf = (name: string): string[] => name.split('・').map((variant) => variant.replace(/^〜|〜$/g, ''));

function checkNotTaught({ parts }: TableSource, chapters: ChapterSource[]): Fault[] {
  const levels = parts.map(({ taught }) => taught);
  const chapterOf = new Map(
    chapters.flatMap((chapter) =>
      patternsOf(chapter)
        .filter(({ level }) => levels.includes(level))
        .flatMap(({ name }) => variantsOf(name).map((variant) => [variant, chapter.index] as const)),
    ),
  );
  return parts.flatMap(({ row, at }) =>
    row.flatMap(([name], nth) => {
      const index = variantsOf(name)
        .map((variant) => chapterOf.get(variant))
        .find(Boolean);
      return index ? { ...at('row', nth), message: `「${name}」 is already listed from chapter ${index}` } : [];
    }),
  );
}

export function checkAppendix({ appendix, chapters }: Sources): Fault[] {
  return [
    ...repeats(
      'table',
      appendix.map(({ table, at }) => ({ key: table, place: at('table') })),
    ),
    ...appendix.flatMap((table) => [
      ...(table.parts.length === 0 ? [{ ...table.at(), message: 'a table needs a section' }] : []),
      ...table.parts.flatMap(checkShape),
      ...repeats(
        'row',
        table.parts.flatMap(({ row, at }) =>
          row.map((cells, nth) => ({ key: cells.join(' | '), place: at('row', nth) })),
        ),
      ),
      ...checkNotTaught(table, chapters),
    ]),
  ];
}
