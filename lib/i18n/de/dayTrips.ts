import type { Translations } from '../en';

export const dayTrips: Translations['dayTrips'] = {};
