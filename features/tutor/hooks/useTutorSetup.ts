import { useLoaded } from '@/shared/hooks/useLoaded';
import { useLearner } from '@/shared/learner/hooks';

import { connectionOf, isTutorOn, keyFor, keyRevisionOf } from '../lib/setup';
import type { Connection } from '../types';

export function useTutorSetup(): { connection: Connection; isOn: boolean; hasKey: boolean } {
  const state = { device: useLearner(({ device }) => device) };
  const connection = connectionOf(state);
  const hasKey = useLoaded(String(keyRevisionOf(state)), async () => (await keyFor(connection.baseUrl)) !== null, {
    keepPrevious: true,
  });
  return { connection, isOn: isTutorOn(state), hasKey: hasKey === true };
}
