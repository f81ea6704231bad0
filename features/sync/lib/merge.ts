import type { Stamped } from '@/shared/learner/records';

import type { Era, SyncedTable } from '../types';

/** Last write wins, ties go by device id, and an attempt is never replaced. */
export function supersedes(table: SyncedTable, record: Stamped, held: Stamped | undefined): boolean {
  if (!held) return true;
  if (table === 'attempts') return false;
  return record.updatedAt === held.updatedAt ? record.deviceId > held.deviceId : record.updatedAt > held.updatedAt;
}

/** The records that beat those held, and each other. */
export function winners(table: SyncedTable, incoming: Stamped[], held: Stamped[]): Stamped[] {
  const best = new Map(held.map((record) => [record.id, record]));
  const won = new Map<string, Stamped>();
  for (const record of incoming) {
    if (supersedes(table, record, won.get(record.id) ?? best.get(record.id))) won.set(record.id, record);
  }
  return [...won.values()];
}

export const eraKey = ({ generation, founders }: Era): string => [generation, ...founders].join(' ');

const foundersOf = (eras: Era[]): string[] => [...new Set(eras.flatMap(({ founders }) => founders))].sort();

/**
 * The era that a device is in once it has seen these files, and whether a Reset has reached it.
 * A device with no founders is joining: it takes the folder's generation, whatever its own.
 */
export function nextEra(own: Era, files: Era[], deviceId: string): { era: Era; isReset: boolean } {
  const known = own.founders.length > 0 ? [own, ...files] : files;
  if (known.length === 0) return { era: { generation: 0, founders: [deviceId] }, isReset: false };
  const generation = Math.max(...known.map((era) => era.generation));
  const latest = known.filter((era) => era.generation === generation);
  const isReset = generation > own.generation && foundersOf(latest).some((id) => own.founders.includes(id));
  return { era: { generation, founders: foundersOf(isReset ? [own, ...latest] : latest) }, isReset };
}
