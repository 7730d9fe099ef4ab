import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';

import { DependenciesContext, type AppDependencies } from '../../dependencies/appDependencies';
import { useAzoresNow, useAzoresToday } from '../useAzoresNow';

const DEPENDENCIES = { clock: { getEpochMilliseconds: () => Date.now() } } as AppDependencies;

function ClockProvider({ children }: { children: ReactNode }) {
  return <DependenciesContext value={DEPENDENCIES}>{children}</DependenciesContext>;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T23:58:40-01:00') }));
afterEach(() => jest.useRealTimers());

describe('the Azores clock', () => {
  it('advances on the minute boundary', () => {
    const { result } = renderHook(useAzoresNow, { wrapper: ClockProvider });
    act(() => jest.advanceTimersByTime(19_999));
    expect(result.current.minutes).toBe(23 * 60 + 58);
    act(() => jest.advanceTimersByTime(1));
    expect(result.current.minutes).toBe(23 * 60 + 59);
  });

  it('catches up on a return to the foreground, when no timer has run', () => {
    const { result } = renderHook(useAzoresNow, { wrapper: ClockProvider });
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    jest.setSystemTime(Date.parse('2027-01-20T08:00:00-01:00'));
    act(() => handleChange('active'));
    expect(result.current).toEqual({ date: '2027-01-20', minutes: 8 * 60 });
  });

  it('re-renders a user of the date only at midnight', () => {
    const useRecordedToday = jest.fn(useAzoresToday);
    renderHook(useRecordedToday, { wrapper: ClockProvider });
    for (let minute = 0; minute < 3; minute++) act(() => jest.advanceTimersByTime(60_000));
    expect(useRecordedToday.mock.results.map(({ value }) => value)).toEqual(['2027-01-12', '2027-01-13']);
  });
});
