import type { AccentName } from '../theme/accents';
import type { Tone } from '../theme/tones';

export interface WidgetRing {
  name: string;
  /** From 0 to 1. */
  earnedFraction: number;
  /** The text inside the ring: "66%". */
  valueLabel: string;
  statusLabel: string;
  tone: Tone;
  /** The in-app path that a tap opens. */
  route: string;
}

/** All text is formatted by the app. No field is nullable, because iOS stores it in a property list. */
export interface WidgetContent {
  subject: string;
  title: string;
  detail: string;
  tone: Tone;
  /** The in-app path that a tap opens. */
  route: string;
  /** The headline's credential is first. */
  rings: WidgetRing[];
}

export interface WidgetTimelineEntry {
  startsAtMs: number;
  accent: AccentName;
  content: WidgetContent;
}

export const EMPTY_WIDGET_CONTENT: WidgetContent = {
  subject: 'Perennial',
  title: 'Add a license',
  detail: 'See your CE hours and your next renewal at a glance.',
  tone: 'accent',
  route: '/',
  rings: [],
};

export interface WidgetPublisher {
  /**
   * Replaces the stored timeline. The first entry starts now, and each is shown until the next one
   * starts. Without entries, widgets show `EMPTY_WIDGET_CONTENT`.
   */
  publishTimeline(entries: WidgetTimelineEntry[]): Promise<void>;
}
