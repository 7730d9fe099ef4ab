import type { Translations } from '../en';

export const islands: Translations['islands'] = {};
