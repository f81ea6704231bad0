import { useMemo } from 'react';

import { useLearner, useServices } from '@/shared/learner/hooks';

import { type MissedKanji, missedKanji } from '../lib/pad/misses';

export function useMissedKanji(): MissedKanji[] {
  const misses = useLearner((state) => state.misses);
  const { kanjiWriting } = useServices().content.known;
  return useMemo(() => missedKanji(misses, kanjiWriting), [misses, kanjiWriting]);
}
