import { existsSync, readFileSync } from 'node:fs';

import { withoutRuby } from '@/lib/japanese/ruby';

import type { Fault, Place } from '../records';
import { withoutLinks } from '../schemas';
import { patternsOf, sentencesOf, solved, type Sources } from '../sources';

export interface Keyed {
  key: string;
  place: Place;
}

export function repeats(what: string, items: Keyed[]): Fault[] {
  const seen = new Map<string, Place>();
  return items.flatMap(({ key, place }) => {
    const first = seen.get(key);
    if (first) return { ...place, message: `duplicate ${what} 「${key}」, also at ${first.file}:${first.line}` };
    seen.set(key, place);
    return [];
  });
}

/** Every id that a learner's records can point at, as `kind id`. */
export function allIds({ books, chapters, cards }: Sources): Keyed[] {
  const entry = (kind: string, id: string | undefined, place: Place): Keyed[] =>
    id ? [{ key: `${kind} ${id}`, place }] : [];
  return [
    ...books.flatMap(({ book, at }) => entry('book', book, at())),
    ...cards.flatMap(({ id, at }) => entry('card', id, at())),
    ...chapters.flatMap((chapter) => [
      ...entry('chapter', chapter.id, chapter.at()),
      ...chapter.kanji.flatMap(({ char }, nth) => entry('kanji', char, chapter.at('kanji', nth))),
      ...sentencesOf(chapter).flatMap(({ id, at }) => entry('sentence', id, at())),
      ...chapter.families.flatMap(({ family, at }) => entry('family', family, at())),
      ...patternsOf(chapter).flatMap(({ pattern, at }) => entry('pattern', pattern, at())),
      ...chapter.exercises.flatMap(({ id, at }) => entry('exercise', id, at())),
    ]),
  ];
}

export const readReleasedIds = (file: string): string[] =>
  existsSync(file) ? readFileSync(file, 'utf8').trim().split(/\r?\n/) : [];

export function checkIds(sources: Sources, releasedFile: string): Fault[] {
  const ids = allIds(sources);
  const present = new Set(ids.map(({ key }) => key));
  return [
    ...repeats('id', ids),
    ...sources.chapters
      .flatMap((chapter) => [...sentencesOf(chapter), ...chapter.exercises])
      .filter(({ id }) => !id)
      .map(({ at }) => ({ ...at(), message: 'no id: run npm run content:ids' })),
    ...readReleasedIds(releasedFile).flatMap((key, index) =>
      present.has(key) ? [] : { file: releasedFile, line: index + 1, message: `the released ${key} has vanished` },
    ),
  ];
}

export function checkDuplicates({ chapters, cards }: Sources): Fault[] {
  const sentence = (markup: string, place: Place): Keyed => ({ key: withoutRuby(withoutLinks(markup)), place });
  const exercises = chapters.flatMap((chapter) => chapter.exercises);
  return [
    ...repeats(
      'chapter number',
      chapters.map(({ index, at }) => ({ key: String(index), place: at('index') })),
    ),
    ...repeats(
      'card',
      cards.flatMap(({ card, also, at }) => [card, ...also].map((key) => ({ key, place: at() }))),
    ),
    ...repeats(
      'word',
      chapters.flatMap(({ words }) => words.map(({ cardId, at }) => ({ key: cardId, place: at() }))),
    ),
    ...repeats('sentence', [
      ...chapters.flatMap(sentencesOf).map(({ jp, at }) => sentence(jp, at('jp'))),
      ...cards.map(({ example, at }) => sentence(example, at('example'))),
      ...chapters
        .flatMap(patternsOf)
        .flatMap(({ contrast, example, at }) => [
          sentence(contrast.jp, at('contrast')),
          ...example.map(({ jp }, nth) => sentence(jp, at('example', nth))),
        ]),
      ...exercises.map((exercise) => sentence(solved(exercise), exercise.at())),
    ]),
    ...repeats(
      'prompt',
      exercises.map((exercise) => sentence('cloze' in exercise ? exercise.cloze : exercise.translate, exercise.at())),
    ),
  ];
}
