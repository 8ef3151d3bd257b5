import { createWidget } from 'expo-widgets';

import type { WidgetPublisher } from '@/shared/services/widgetPublisher';

import { IosWidget } from './widgets/IosWidget';
import { getWidgetProps, WIDGET_NAME } from './widgets/widgetProps';

export function createDeviceWidgetPublisher(): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, IosWidget);

  return {
    async publishTimeline(entries) {
      if (entries.length === 0) {
        widget.updateSnapshot(getWidgetProps());
        return;
      }
      widget.updateTimeline(
        entries.map((entry) => ({
          date: new Date(entry.startsAtMs),
          props: getWidgetProps(entry),
        })),
      );
    },
  };
}

/** WidgetKit replays the stored timeline and never starts the app's JavaScript. */
export function registerWidgetHandler(_publishWidgets: () => Promise<void>): void {}
