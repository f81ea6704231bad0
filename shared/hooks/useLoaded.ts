import { useEffect, useState } from 'react';

type Outcome<T> = { key: string; value: T } | { key: string; error: unknown };

/**
 * The result of `load`, which runs again whenever `key` changes; undefined until the current key's result is in.
 * With `keepPrevious`, the last result stands in meanwhile. A failure goes to the nearest error boundary.
 */
export function useLoaded<T>(
  key: string,
  load: (() => Promise<T>) | null,
  { keepPrevious = false } = {},
): T | undefined {
  const [outcome, setOutcome] = useState<Outcome<T>>();
  useEffect(() => {
    let isCurrent = true;
    load?.().then(
      (value) => isCurrent && setOutcome({ key, value }),
      (error: unknown) => isCurrent && setOutcome({ key, error }),
    );
    return () => {
      isCurrent = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for everything that `load` reads
  }, [key]);
  if (!outcome || (outcome.key !== key && !keepPrevious)) return undefined;
  if ('error' in outcome) throw outcome.error;
  return outcome.value;
}
