import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, Rows } from '@/shared/components/Rows';

import { useMissedKanji } from '../hooks/useMissedKanji';

export function MissedKanjiLink(): ReactElement {
  return (
    <Rows>
      <Row title="Missed kanji" value={String(useMissedKanji().length)} onPress={() => router.push('/missed')} />
    </Rows>
  );
}
