import type { Translations } from '../en';

export const pass: Translations['pass'] = {};
