import type { Translations } from '../en';

export const saved: Translations['saved'] = {};
