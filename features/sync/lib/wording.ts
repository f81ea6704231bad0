import type { SyncState } from './scheduler';

export const SYNC_OFF = 'Sync off — progress saved on this device';

export function describeSync({ isSyncing, outcome }: SyncState): { value: string; detail?: string } {
  if (isSyncing || !outcome) return { value: 'Syncing…' };
  if (outcome.state === 'unavailable') return { value: 'Unavailable', detail: outcome.cause };
  if (outcome.state === 'failed') {
    return { value: 'Failed', detail: `Your progress is safe here, and sync will try again. ${outcome.cause}` };
  }
  if (outcome.problems.length === 0) return { value: 'Up to date' };
  return { value: 'Incomplete', detail: [...outcome.problems, 'Your progress is safe here.'].join('\n') };
}
