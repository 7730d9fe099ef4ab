import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstalledTimetables } from '../../lib/datasets';
import { findIsland } from '../../lib/islands';
import type { NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { useLinkedSavedPlaces } from '../../lib/saved-items';
import {
  listSuggestedLocations,
  searchLocations,
  tokenizeText,
  type KnownPlaceResult,
  type LocationResult,
} from '../../lib/search';
import { useSettings } from '../../lib/settings/useSettings';
import { isSameLocation } from '../../lib/timetable/locationRef';
import type { IconName } from '../ui';
import { LOCATION_ICONS } from './locationIcons';

/** A row that selects `location` when tapped. */
export interface LocationOption {
  location: NamedLocation;
  title: string;
  subtitle: string;
  icon: IconName;
}

function createResultOption(result: LocationResult, t: TFunction): LocationOption {
  const subtitleParts = [
    t(`plan.locationType.${result.type}`),
    result.islandName,
    result.nearestPlaceName && t('plan.nearPlace', { place: result.nearestPlaceName }),
    result.alias,
  ];
  return {
    location: { ref: result.location, name: result.name },
    title: result.name,
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    icon: LOCATION_ICONS[result.kind],
  };
}

function matchesWordPrefixes(searchText: string, text: string): boolean {
  const words = tokenizeText(text);
  return tokenizeText(searchText).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/**
 * Returns the matches of `searchText`, or suggestions when it is blank. Saved places come first.
 * `knownPlaces` are matches on islands that have no timetable on the device.
 */
export function useLocationOptions(searchText: string, limit: number) {
  const { t } = useTranslation();
  const { activeIslandId } = useSettings();
  const { timetables, isLoading } = useInstalledTimetables();
  const savedPlaces = useLinkedSavedPlaces(timetables);

  return useMemo(() => {
    const isBlank = searchText.trim() === '';
    const results = isBlank
      ? listSuggestedLocations({ timetables, activeIslandId, limit })
      : searchLocations({ text: searchText, timetables, activeIslandId, limit });

    const savedOptions = savedPlaces
      .filter(({ place }) => isBlank || matchesWordPrefixes(searchText, `${place.label} ${place.name}`))
      .slice(0, limit)
      .map(({ place, location, kind }): LocationOption => {
        const subtitleParts = [
          t('plan.locationType.saved'),
          place.label !== place.name && place.name,
          findIsland(place.islandId)?.name,
        ];
        return {
          location: { ref: location, name: place.name },
          title: place.label,
          subtitle: subtitleParts.filter(Boolean).join(' · '),
          icon: LOCATION_ICONS[kind],
        };
      });

    const options = [...savedOptions];
    const knownPlaces: KnownPlaceResult[] = [];
    for (const result of results) {
      if (result.availability !== 'downloaded') knownPlaces.push(result);
      else if (!savedOptions.some(({ location }) => isSameLocation(location.ref, result.location))) {
        options.push(createResultOption(result, t));
      }
    }
    return { options: options.slice(0, limit), knownPlaces, isLoading };
  }, [searchText, limit, timetables, isLoading, activeIslandId, savedPlaces, t]);
}
