import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { byId } from '@/lib/collections';

import { type Changes, type LearnerState, LOADED_TABLES, type Stamped } from './records';

export const EMPTY_STATE = Object.fromEntries(LOADED_TABLES.map((table) => [table, {}])) as LearnerState;

export function withChanges(state: LearnerState, changes: Changes): LearnerState {
  const changed = LOADED_TABLES.filter((table) => changes[table]?.length);
  return {
    ...state,
    ...Object.fromEntries(changed.map((table) => [table, { ...state[table], ...byId<Stamped>(changes[table] ?? []) }])),
  };
}

/** A mirror of the learner's tables. It changes only once the database has. */
export const learnerSlice = createSlice({
  name: 'learner',
  initialState: EMPTY_STATE,
  reducers: {
    // Frozen here, it spares Immer a walk over every record.
    committed: (_state, { payload }: PayloadAction<LearnerState>) => Object.freeze(payload),
  },
});
