import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import { useAzoresToday } from '../clock/useAzoresNow';
import type { PlanMode } from '../planner/types';
import type { ServiceDate } from '../timetable/calendar';
import type { LocationRef } from '../timetable/locationRef';

export interface NamedLocation {
  ref: LocationRef;
  name: string;
}

export interface PlanForm {
  origin: NamedLocation | null;
  destination: NamedLocation | null;
  /** Null follows today's date. */
  date: ServiceDate | null;
  /** Null takes the default of `date` and `mode`. */
  timeMinutes: number | null;
  mode: PlanMode;
}

interface PlanFormContextValue {
  form: PlanForm;
  updateForm(changes: Partial<PlanForm>): void;
  resetForm(): void;
}

const INITIAL_FORM: PlanForm = {
  origin: null,
  destination: null,
  date: null,
  timeMinutes: null,
  mode: 'departAfter',
};

const PlanFormContext = createContext<PlanFormContextValue | null>(null);

/** Holds the Plan tab's inputs above the navigator, because Place search and Stop detail also set them. */
export function PlanFormProvider({ children }: { children: ReactNode }) {
  const [form, setForm] = useState(INITIAL_FORM);
  const today = useAzoresToday();
  const [previousToday, setPreviousToday] = useState(today);
  // A date and time that were set for a day that has now passed return to their defaults.
  if (today !== previousToday) {
    setPreviousToday(today);
    if ((form.date ?? previousToday) < today)
      setForm({ ...form, date: null, timeMinutes: null, mode: 'departAfter' });
  }
  const value = useMemo(
    () => ({
      form,
      updateForm: (changes: Partial<PlanForm>) => setForm((current) => ({ ...current, ...changes })),
      resetForm: () => setForm(INITIAL_FORM),
    }),
    [form],
  );
  return <PlanFormContext value={value}>{children}</PlanFormContext>;
}

export function usePlanForm(): PlanFormContextValue {
  const value = use(PlanFormContext);
  if (!value) throw new Error('usePlanForm requires a PlanFormProvider');
  return value;
}
