import { renderHook } from '@testing-library/react-native';

import { useDeferredResult } from '../useDeferredResult';

/** Returns the hook's result in each render, and a function that renders it with another `compute`. */
function recordResults(initialCompute) {
  const results = [];
  const { rerender } = renderHook(({ compute }) => results.push(useDeferredResult(compute)), {
    initialProps: { compute: initialCompute },
  });
  return { results, rerender };
}

describe('useDeferredResult', () => {
  it('renders once before it computes', () => {
    const { results } = recordResults(() => 'Tuesday');

    expect(results).toEqual([null, 'Tuesday']);
  });

  it("never shows the previous query's result for a new one", () => {
    const { results, rerender } = recordResults(() => 'Tuesday');

    rerender({ compute: () => 'Sunday' });

    expect(results.slice(2)).toEqual([null, 'Sunday']);
  });
});
