import type { Translations } from '../en';

export const datasets: Translations['datasets'] = {};
