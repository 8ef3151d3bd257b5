import type { WidgetPublisher, WidgetTimelineEntry } from '@/shared/services/widgetPublisher';

export interface FakeWidgetPublisher extends WidgetPublisher {
  /** Returns the entries that were published last. */
  getTimeline(): WidgetTimelineEntry[];
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  let timeline: WidgetTimelineEntry[] = [];

  return {
    getTimeline: () => timeline,
    async publishTimeline(entries) {
      timeline = entries;
    },
  };
}
