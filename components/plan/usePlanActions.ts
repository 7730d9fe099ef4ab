import { useRouter } from 'expo-router';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { useTimetable } from '../../lib/datasets';
import { createResultsLink, createSearchLink } from '../../lib/navigation/links';
import { usePlanForm, type NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { resolveSchedule } from '../../lib/plan-form/resolveSchedule';
import { useRecentSearches } from '../../lib/saved-items';
import { isSameLocation } from '../../lib/timetable/locationRef';
import type { Timetable } from '../../lib/timetable/timetable';

export type PlanActions = ReturnType<typeof usePlanActions>;

export function usePlanActions(activeTimetable: Timetable) {
  const router = useRouter();
  const now = useAzoresNow();
  const { form, updateForm } = usePlanForm();
  const { addRecentSearch } = useRecentSearches(activeTimetable);
  // The origin can be on a downloaded island other than the active one.
  const timetable = useTimetable(form.origin?.ref.islandId ?? null).timetable ?? activeTimetable;
  const schedule = resolveSchedule(form, now, timetable.island);

  function openResults(origin: NamedLocation, destination: NamedLocation) {
    const locations = { origin: origin.ref, destination: destination.ref };
    if (origin.ref.islandId === destination.ref.islandId && !isSameLocation(origin.ref, destination.ref)) {
      void addRecentSearch(
        origin.ref.islandId === activeTimetable.island.id ? activeTimetable : timetable,
        locations,
      );
    }
    router.push(
      createResultsLink({
        ...locations,
        date: schedule.date,
        timeMinutes: schedule.timeMinutes,
        mode: form.mode,
      }),
    );
  }

  function openSearch(field: 'origin' | 'destination') {
    router.push(createSearchLink({ field }));
  }

  /** Asks for the first missing place instead of rejecting an incomplete form. */
  function submitForm() {
    if (!form.origin) openSearch('origin');
    else if (!form.destination) openSearch('destination');
    else openResults(form.origin, form.destination);
  }

  function repeatSearch(origin: NamedLocation, destination: NamedLocation) {
    updateForm({ origin, destination });
    openResults(origin, destination);
  }

  /** Sets the destination, unless the origin is the only empty field. */
  function applySuggestion(location: NamedLocation) {
    updateForm(form.destination && !form.origin ? { origin: location } : { destination: location });
  }

  return {
    now,
    schedule,
    timetable,
    openSearch,
    submitForm,
    repeatSearch,
    applySuggestion,
  };
}
