import { useDeferredValue, useMemo } from 'react';

/**
 * Runs `compute`, which must be memoized, in a background render after the screen has been shown.
 * Returns null until then, and never the result of an earlier `compute`.
 */
export function useDeferredResult<Result>(compute: () => Result): Result | null {
  const deferredCompute = useDeferredValue<(() => Result) | null>(compute, null);
  return useMemo(() => (deferredCompute === compute ? compute() : null), [deferredCompute, compute]);
}
