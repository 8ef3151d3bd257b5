// The Android implementation. iOS bundles widgetPublisher.ios.ts instead, so neither platform
// evaluates the other's widget library.
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetPublisher } from '@/shared/services/widgetPublisher';

import { renderAndroidWidget } from './widgets/AndroidWidget';
import { getWidgetProps, WIDGET_NAME } from './widgets/widgetProps';

/** Android stores no timeline: it draws the current entry, and runs the handler periodically. */
export function createDeviceWidgetPublisher(): WidgetPublisher {
  return {
    publishTimeline: ([currentEntry]) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderAndroidWidget(getWidgetProps(currentEntry), widgetInfo),
      }),
  };
}

/**
 * Calls `publishWidgets` when a widget is added or resized, and once in each update period.
 * The entry calls this at module scope, because Android runs the handler without React.
 */
export function registerWidgetHandler(publishWidgets: () => Promise<void>): void {
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') {
      await publishWidgets();
    }
  });
}
