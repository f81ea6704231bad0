import { useMemo } from 'react';

import type { ContentTables } from '@/shared/content/types';
import { useServices } from '@/shared/learner/hooks';

import { useLoaded } from './useLoaded';

/** Records of the course, in the order asked for; undefined for the moment that they take to read. */
export function useContent<Table extends keyof ContentTables>(
  table: Table,
  ids: string[],
): ContentTables[Table][] | undefined {
  const { content } = useServices();
  const key = `${table} ${ids}`;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the table and the ids
  const atHand = useMemo(() => content.peek(table, ids), [content, key]);
  const loaded = useLoaded(key, atHand ? null : () => content.getMany(table, ids));
  return atHand ?? loaded;
}
