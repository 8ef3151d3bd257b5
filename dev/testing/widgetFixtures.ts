import type { WidgetTimelineEntry } from '@/shared/services/widgetPublisher';

export const behindWidgetEntry: WidgetTimelineEntry = {
  startsAtMs: Date.parse('2027-01-10T17:00Z'),
  accent: 'teal',
  content: {
    subject: 'Florida RN · renews Apr 30',
    title: '4.4 h behind pace',
    detail: '8 h to go in 110 days, 2 h of it in Medical errors.',
    tone: 'warning',
    route: '/credentials/florida',
    rings: [
      {
        name: 'Florida RN',
        earnedFraction: 16 / 24,
        valueLabel: '66%',
        statusLabel: '4.4 h behind pace',
        tone: 'warning',
        route: '/credentials/florida',
      },
      {
        name: 'Texas RN',
        earnedFraction: 1,
        valueLabel: '100%',
        statusLabel: 'Hours complete',
        tone: 'success',
        route: '/credentials/texas',
      },
      {
        name: 'Family NP certification',
        earnedFraction: 0.615,
        valueLabel: '61%',
        statusLabel: 'On track',
        tone: 'accent',
        route: '/credentials/certification',
      },
    ],
  },
};
