import { isUsuallyKana, UNCOMMON_COST } from '@/features/dictionary/lib/words';

import type { SnapshotEntry } from './snapshot';

const OUT_OF_USE = ['arch', 'obs', 'obsc', 'rare'];
const GRAMMAR_WORDS = ['prt', 'cop'];

/** The newspaper frequency band, from 1 (the top 500 words) to 48. */
function bandOf({ priorities }: SnapshotEntry): number | null {
  const bands = priorities.filter((tag) => tag.startsWith('nf')).map((tag) => Number(tag.slice(2)));
  return bands.length > 0 ? Math.min(...bands) : null;
}

/** How unlikely a learner is to want an entry: 0 for a particle, about 100 for an archaic word. */
export function entryCost(entry: SnapshotEntry): number {
  const { kanji, senses, common, priorities } = entry;
  const band = bandOf(entry);
  // Words in daily use gather senses, which sorts those that the tags leave equal.
  const narrowness = 8 - Math.min(senses.length, 8);
  if (common.length === 0) {
    if (band !== null) return UNCOMMON_COST + Math.round(band / 6);
    return UNCOMMON_COST + 10 + narrowness + (senses[0].notes.some((note) => OUT_OF_USE.includes(note)) ? 20 : 0);
  }
  if (senses[0].pos.some((tag) => GRAMMAR_WORDS.includes(tag))) return 0;
  // Newspapers underrate everyday words, and the bands count kanji spellings, which hiragana words seldom have.
  const isKanaWord = isUsuallyKana({ spellings: kanji, senses }) && /^[ぁ-ん]/.test(entry.readings[0]);
  if (isKanaWord) return narrowness + 7;
  const isEveryday = priorities.includes('ichi1');
  return narrowness + (isEveryday ? 2 + Math.round((band ?? 15) / 3) : 14 + Math.round((band ?? 24) / 2));
}

/** A common word is no likelier than a rare one when it is reached by a spelling or reading that few use. */
export function formCost(entry: SnapshotEntry, cost: number, form: string): number {
  const base = entry.common.includes(form) ? cost : Math.max(cost, UNCOMMON_COST + Math.round(cost / 6));
  const isSpeltOut = entry.readings.includes(form) && !isUsuallyKana({ spellings: entry.kanji, senses: entry.senses });
  return base + (entry.irregular.includes(form) ? 10 : 0) + (isSpeltOut ? 6 : 0);
}

/** A gloss says less about a word the later its sense, and the later its place in that sense. */
export function glossCost(senseIndex: number, glossIndex: number): number {
  return Math.min(senseIndex * 14, 42) + Math.min(glossIndex * 5, 15);
}
