import type { Translations } from '../en';

export const itinerary: Translations['itinerary'] = {};
