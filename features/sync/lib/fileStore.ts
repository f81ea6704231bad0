import { SYNCED_TABLES } from '@/shared/learner/records';

import type { Folder, FolderFile, Pulled, Snapshot, SyncedTable, SyncStore } from '../types';
import { decode, encode, type Reading } from './fileFormat';

const MAX_MEGABYTES = 64;
/** A file that stays damaged for this long is not merely still arriving. */
export const REPAIR_AFTER_MS = 5 * 60_000;

/** What a token holds for each table. */
interface Seen {
  /** The names, sizes and dates of its files. */
  listing: string;
  /** When those files were first found faulty. */
  faultySince?: number;
}

type Token = Partial<Record<SyncedTable, Seen>>;

// The prefix keeps the learner's own files, in a folder that they chose, from being taken for ours.
const stem = (table: SyncedTable): string => `river-${table}`;

/** Cloud apps name a conflict copy by adding to the original's name. */
const filesOf = (table: SyncedTable, files: FolderFile[]): FolderFile[] =>
  files.filter(({ name }) => name.startsWith(stem(table)) && name.endsWith('.json'));

const listingOf = (files: FolderFile[]): string =>
  JSON.stringify(files.map(({ name, size, modifiedAt }) => [name, size, modifiedAt]).sort());

const isOversized = ({ size }: FolderFile): boolean => size > MAX_MEGABYTES * 2 ** 20;

async function read(table: SyncedTable, file: FolderFile): Promise<Reading> {
  const leftAlone = (cause: string): Reading => ({ fault: { cause, isDamage: false } });
  if (isOversized(file)) return leftAlone(`is larger than ${MAX_MEGABYTES} MB. Move it out of the sync folder`);
  return file.read().then(
    (text) => decode(table, text),
    () => leftAlone('could not be opened. It may still be downloading'),
  );
}

/** One JSON file for each record type, in a folder that something else carries between devices. */
export function createFileStore(openFolder: () => Promise<Folder>, now: () => number): SyncStore {
  let seen: Token = {};

  /** Reads every copy of a table into `pulled`, setting aside those that have stayed damaged. */
  async function pullTable(folder: Folder, table: SyncedTable, files: FolderFile[], pulled: Pulled): Promise<Seen> {
    const listing = listingOf(files);
    const faultySince = (seen[table]?.listing === listing ? seen[table].faultySince : undefined) ?? now();
    const isOverdue = Math.abs(now() - faultySince) >= REPAIR_AFTER_MS;
    const snapshots: Snapshot[] = [];
    let isFaulty = false;
    for (const file of files) {
      const { snapshot, fault } = await read(table, file);
      if (snapshot) snapshots.push(snapshot);
      if (!fault) continue;
      isFaulty = true;
      if (fault.isDamage && isOverdue) {
        const aside = `damaged-${now()}-${file.name}`;
        await folder.write(aside, await file.read());
        await file.remove();
        pulled.problems.push(`${file.name} ${fault.cause}. It was set aside as ${aside}.`);
      } else {
        const outlook = fault.isDamage ? ' If it stays so, it will be rebuilt in a few minutes.' : '';
        pulled.problems.push(`${file.name} ${fault.cause}.${outlook}`);
      }
    }
    pulled.tables.set(table, snapshots);
    return isFaulty ? { listing, faultySince } : { listing };
  }

  const isAsPulled = (table: SyncedTable, files: FolderFile[]): boolean =>
    seen[table]?.listing === listingOf(files) && seen[table].faultySince === undefined;

  return {
    status: () =>
      openFolder().then(
        () => ({ state: 'available' }),
        (error: Error) => ({ state: 'unavailable', cause: error.message }),
      ),

    async pull(since) {
      const folder = await openFolder();
      const all = await folder.list();
      const pulled: Pulled = { tables: new Map(), problems: [], token: '' };
      seen = JSON.parse(since ?? '{}');
      for (const table of SYNCED_TABLES) {
        const files = filesOf(table, all);
        const canSkip = files.length === 1 && files[0].modifiedAt && !isOversized(files[0]);
        if (!(canSkip && isAsPulled(table, files))) seen[table] = await pullTable(folder, table, files, pulled);
      }
      return { ...pulled, token: JSON.stringify(seen) };
    },

    async push(snapshots) {
      const folder = await openFolder();
      for (const snapshot of snapshots) {
        const { table } = snapshot;
        if (seen[table]?.faultySince !== undefined) continue;
        const text = await encode(snapshot);
        const files = filesOf(table, await folder.list());
        // What arrived since the pull has not been merged, and may even be in a newer format.
        if (!isAsPulled(table, files)) continue;
        const name = `${stem(table)}.json`;
        await folder.write(name, text);
        for (const copy of files) if (copy.name !== name) await copy.remove();
        const written = (await folder.list()).filter((file) => file.name === name);
        seen[table] = { listing: listingOf(written) };
      }
      return JSON.stringify(seen);
    },
  };
}
