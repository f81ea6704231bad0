import type { Stamped, SYNCED_TABLES } from '@/shared/learner/records';

export type SyncedTable = (typeof SYNCED_TABLES)[number];

/** Which Reset a set of records comes after. */
export interface Era {
  generation: number;
  /** The devices that started the folder. A Reset reaches only devices that share one, so it spares a newcomer. */
  founders: string[];
}

/** Every record of one type, as some device last knew them. */
export interface Snapshot extends Era {
  table: SyncedTable;
  records: Stamped[];
}

export interface Pulled {
  /** The tables that may have changed, each with every readable copy of it: none if it is missing. */
  tables: Map<SyncedTable, Snapshot[]>;
  /** What could not be read, in words for the learner. */
  problems: string[];
  token: string;
}

export type StoreStatus = { state: 'available' } | { state: 'unavailable'; cause: string };

export interface SyncStore {
  status(): Promise<StoreStatus>;
  /** `since` is a token from an earlier call, or null for everything. It is never a time, as files arrive late. */
  pull(since: string | null): Promise<Pulled>;
  /**
   * Replaces whole tables after a pull, and returns the next token. A table that cannot safely be replaced yet is
   * skipped, and the next pull reports it as changed.
   */
  push(records: Snapshot[]): Promise<string>;
}

export interface FolderFile {
  name: string;
  size: number;
  /** Null where the folder does not say. */
  modifiedAt: number | null;
  read(): Promise<string>;
  remove(): Promise<void>;
}

/** The little of a file system that the file store needs. */
export interface Folder {
  list(): Promise<FolderFile[]>;
  write(name: string, text: string): Promise<void>;
}

/** Where this platform keeps the files. */
export interface Cloud {
  /** How Settings describes it. */
  description: string;
  /** Rejects, in words for the learner, when the folder is out of reach. */
  open(chosenFolder: string): Promise<Folder>;
  /** Where the learner chooses the folder: its address, or null if they cancel. */
  chooseFolder?(): Promise<string | null>;
}
