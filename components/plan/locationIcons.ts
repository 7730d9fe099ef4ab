import type { PlaceKind } from '../../lib/timetable/datasetSchema';
import type { IconName } from '../ui';

export const LOCATION_ICONS: Record<PlaceKind | 'stop', IconName> = {
  town: 'business',
  village: 'home',
  hamlet: 'home',
  port: 'boat',
  airport: 'airplane',
  hospital: 'medkit',
  sight: 'camera',
  stop: 'bus',
};
