export interface WidgetTimelineEntry {
  startsAtMs: number;
}

export interface WidgetPublisher {
  /** Replaces the stored timeline. Each entry is shown until the next one starts. */
  publishTimeline(entries: WidgetTimelineEntry[]): Promise<void>;
}
