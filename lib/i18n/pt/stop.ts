import type { Translations } from '../en';

export const stop: Translations['stop'] = {};
