import type { ColorToken } from '../../lib/theme';

/** Foreground and background pairs for tinted parts. Each pair meets WCAG AA in both themes. */
export const TONES = {
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  neutral: { foreground: 'onSurfaceMuted', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  hero: { foreground: 'heroAccent', background: 'heroSurface' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;
