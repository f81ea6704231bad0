import { useEffect, useState } from 'react';

import type { TutorError } from '../lib/failures';

interface Outcome<T> {
  result?: T;
  failure?: TutorError;
}

/** Follows the latest call to the tutor, starting with one that may already be under way. */
export function useCall<T>(first?: Promise<T>): Outcome<T> & { isWaiting: boolean; follow(call: Promise<T>): void } {
  const [call, follow] = useState(first);
  const [ended, setEnded] = useState<Outcome<T> & { call: Promise<T> }>();
  useEffect(() => {
    call?.then(
      (result) => setEnded({ call, result }),
      (failure: TutorError) => setEnded({ call, failure }),
    );
  }, [call]);
  return ended?.call === call ? { ...ended, isWaiting: false, follow } : { isWaiting: true, follow };
}
