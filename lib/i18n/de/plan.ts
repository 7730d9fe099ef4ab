import type { Translations } from '../en';

export const plan: Translations['plan'] = {};
