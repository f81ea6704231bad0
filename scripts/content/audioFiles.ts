import { createHash } from 'node:crypto';

import type { Place } from './records';
import { withoutLinks } from './schemas';
import { sentencesOf, type Sources } from './sources';

export interface Clip {
  file: string;
  /** What is said, with its furigana. */
  ruby: string;
  place: Place;
}

/** A clip is named after what it says, so that any change to the words or furigana makes it stale. */
export const audioFileFor = (markup: string): string =>
  `a${createHash('sha256').update(withoutLinks(markup)).digest('hex').slice(0, 12)}.m4a`;

export function clipsOf({ chapters, cards }: Sources): Clip[] {
  const clip = (markup: string, place: Place): Clip => ({
    file: audioFileFor(markup),
    ruby: withoutLinks(markup),
    place,
  });
  return [
    ...chapters.flatMap(sentencesOf).map(({ jp, at }) => clip(jp, at('jp'))),
    ...cards.map(({ example, at }) => clip(example, at('example'))),
  ];
}
