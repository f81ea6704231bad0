import { withoutRuby } from '@/lib/japanese/ruby';

import type { Fault } from '../records';
import { withoutLinks } from '../schemas';
import { chaptersOf, type ChapterSource, patternsOf, sentencesOf, type Sources } from '../sources';

const MIN_EXERCISES_PER_PATTERN = 8;

/** Everything that a chapter teaches is in its texts, and every pattern is practised. */
export function checkCoverage({ chapters }: Sources): Fault[] {
  const faults: Fault[] = [];
  const taught = new Set<string>();
  for (const chapter of chapters) {
    const texts = sentencesOf(chapter).map(({ jp }) => withoutRuby(withoutLinks(jp)));
    const inTexts = (words: string): boolean => texts.some((text) => text.includes(words));
    chapter.kanji.forEach(({ char }, nth) => {
      if (!inTexts(char)) faults.push({ ...chapter.at('kanji', nth), message: `${char} is not in the texts` });
    });
    for (const { pattern, quote, at } of patternsOf(chapter)) {
      taught.add(pattern);
      if (!inTexts(quote)) faults.push({ ...at('quote'), message: `「${quote}」 is not in the texts` });
      const practice = chapter.exercises.filter(({ tests }) => tests.includes(pattern)).length;
      if (practice < MIN_EXERCISES_PER_PATTERN) {
        faults.push({
          ...at(),
          message: `${pattern} has ${practice} exercises; it needs ${MIN_EXERCISES_PER_PATTERN}`,
        });
      }
    }
    for (const { tests, at } of chapter.exercises) {
      for (const id of tests.filter((pattern) => !taught.has(pattern))) {
        faults.push({ ...at('tests'), message: `no pattern "${id}" in this chapter or an earlier one` });
      }
    }
  }
  return faults;
}

export function totalsOf(chapters: ChapterSource[]): string {
  const sum = (items: (chapter: ChapterSource) => unknown[]): number => chapters.flatMap(items).length;
  return [
    `${sum(patternsOf)} patterns`,
    `${sum(({ kanji }) => kanji)} kanji`,
    `${sum(({ words }) => words)} words`,
    `${sum(({ exercises }) => exercises)} exercises`,
  ].join(', ');
}

/** Every chapter is in one book, and each book holds what it says it does. */
export function checkBooks({ books, chapters }: Sources): Fault[] {
  const placed = books.flatMap((book) => chaptersOf(book, chapters));
  return [
    ...chapters
      .filter((chapter) => placed.filter((other) => other === chapter).length !== 1)
      .map(({ at }) => ({ ...at('index'), message: 'this chapter must be in exactly one book' })),
    ...books.flatMap((book) => {
      const totals = totalsOf(chaptersOf(book, chapters));
      return !book.totals || book.totals === totals ? [] : { ...book.at('totals'), message: `the book has ${totals}` };
    }),
  ];
}
