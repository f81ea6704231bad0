import { readDocumentsById } from '@/lib/db/documents';
import type { Kanji } from '@/shared/content/types';
import type { Services } from '@/shared/learner/store';

import type { KanjiReference } from '../../types';

/** Everything that the pad needs to prompt for a kanji and check it. */
export interface PadSubject {
  kanji: Kanji;
  reference: KanjiReference;
  rivals: KanjiReference[];
}

export async function loadPadSubject({ sql, content }: Services, char: string): Promise<PadSubject> {
  const [kanji, [reference]] = await Promise.all([
    content.get('kanji', char),
    readDocumentsById<KanjiReference>(sql, 'strokes', [char]),
  ]);
  const rivals = await readDocumentsById<KanjiReference>(sql, 'strokes', reference.rivals);
  rivals.sort((a, b) => reference.rivals.indexOf(a.char) - reference.rivals.indexOf(b.char));
  return { kanji, reference, rivals };
}
