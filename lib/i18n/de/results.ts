import type { Translations } from '../en';

export const results: Translations['results'] = {};
