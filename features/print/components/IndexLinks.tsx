import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, Rows } from '@/shared/components/Rows';

import { INDEXES } from '../lib/indexes';

export function IndexLinks({ bookId }: { bookId: string }): ReactElement {
  return (
    <Rows label="Printable indexes" gloss="索引">
      {INDEXES.map(({ id, title, summary }) => (
        <Row key={id} title={title} detail={summary} onPress={() => router.push(`/print/${bookId}/${id}`)} />
      ))}
    </Rows>
  );
}
