import type { Translations } from '../en';

export const routes: Translations['routes'] = {};
