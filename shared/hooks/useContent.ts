import type { ContentTables } from '@/shared/content/types';
import { useServices } from '@/shared/learner/hooks';

import { useLoaded } from './useLoaded';

/** Records of the course, in the order asked for; undefined for the moment that they take to read. */
export function useContent<Table extends keyof ContentTables>(
  table: Table,
  ids: string[],
): ContentTables[Table][] | undefined {
  const { content } = useServices();
  return useLoaded(`${table} ${ids}`, () => content.getMany(table, ids));
}
