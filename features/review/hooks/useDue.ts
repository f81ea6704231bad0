import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { useLearner, useServices } from '@/shared/learner/hooks';

import { type Queue, summariseQueue } from '../lib/queue';

/** Also catches a change of the device's clock, and keeps "in 5 minutes" true. */
const RECHECK_MS = 60_000;

/** The review queue, kept right as time passes and on returning to the app. */
export function useDue(): Queue {
  const { content, now } = useServices();
  const items = useLearner((state) => state.review_items);
  const [checks, recheck] = useReducer((count: number) => count + 1, 0);
  const queue = summariseQueue(items, content.known, now());

  useEffect(() => {
    const timer = setTimeout(recheck, Math.min(RECHECK_MS, (queue.nextDueAt ?? Infinity) - now()));
    const subscription = AppState.addEventListener('change', recheck);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [queue, checks, now]);

  return queue;
}
