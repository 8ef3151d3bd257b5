import type { ColorRole } from './colors';

/** accent: on track. warning: behind or doubtful. danger: overdue or failed. success: complete. */
export type Tone = 'accent' | 'danger' | 'neutral' | 'success' | 'warning';

interface ToneRoles {
  /** Text and icons. */
  content: ColorRole;
  /** The tinted background behind `content`. */
  container: ColorRole;
  /** Rings, bars and outlines. */
  graphic: ColorRole;
}

export const TONE_ROLES = {
  accent: { content: 'accent', container: 'accentContainer', graphic: 'accent' },
  danger: { content: 'danger', container: 'dangerContainer', graphic: 'danger' },
  neutral: { content: 'textSecondary', container: 'inset', graphic: 'outline' },
  success: { content: 'success', container: 'successContainer', graphic: 'success' },
  warning: { content: 'warning', container: 'warningContainer', graphic: 'warningRing' },
} as const satisfies Record<Tone, ToneRoles>;

export type ContentTone = 'onAccent' | 'onToast' | 'primary' | 'secondary' | 'toastAction' | Tone;

export const CONTENT_TONE_ROLES: Record<ContentTone, ColorRole> = {
  primary: 'text',
  secondary: 'textSecondary',
  neutral: 'textSecondary',
  accent: 'accent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  onAccent: 'onAccent',
  onToast: 'onToast',
  toastAction: 'toastAction',
};
